import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../../../components/atoms';
import { OfflineBanner, TileIllustration } from '../../../components/molecules';
import { Screen, useScrollPadding } from '../../../components/templates';
import { useIsKeyboardVisible } from '../../../hooks/app/useIsKeyboardVisible';
import { createThemedStyles, DARK_THEME, SPACING, ThemeContext, useTheme } from '../../../theme';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import type { SentCode } from './hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const scrollPadding = useScrollPadding();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  return (
    <ThemeContext value={DARK_THEME}>
      <Screen scrolls={false}>
        {!isKeyboardVisible && (
          <Column style={styles.illustration}>
            <TileIllustration icon={sentCode ? 'mail' : 'sync'} />
          </Column>
        )}
        <ThemeContext value={theme}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.sheet}
            contentContainerStyle={[scrollPadding, styles.form]}
          >
            <OfflineBanner feature="account" />
            {sentCode ? (
              <CodeStep key={sentCode.resendTime} sentCode={sentCode} onChange={setSentCode} />
            ) : (
              <EmailStep onSent={setSentCode} />
            )}
          </ScrollView>
        </ThemeContext>
      </Screen>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { paddingBottom: SPACING.xxl },
  sheet: { borderTopLeftRadius: SPACING.xxl, borderTopRightRadius: SPACING.xxl, backgroundColor: colors.card },
  form: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
}));
