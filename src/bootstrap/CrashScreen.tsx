import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Column } from '../components/atoms';
import { EmptyState } from '../components/molecules';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <Column isFlexible style={{ backgroundColor: theme.colors.page }}>
        <EmptyState
          icon="alert"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          action={{ label: t('errors.restart'), onPress: resetErrorBoundary }}
        />
      </Column>
    </ThemeContext>
  );
}
