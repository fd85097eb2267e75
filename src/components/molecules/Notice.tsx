import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { RADII, SPACING, useTheme, type Tone } from '../../theme';
import { AppText, Button, Column, Icon, Row, type IconName } from '../atoms';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'neutral', icon = 'info', action }: NoticeProps): ReactElement {
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: useTheme().surfaces[tone] }]}>
      <Icon name={icon} color={tone} size={20} />
      <Column isFlexible gap={action ? 'sm' : 'xs'} align="flex-start">
        {title !== undefined && (
          <AppText weight="bold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant={title === undefined ? 'caption' : 'body'} color={title === undefined ? tone : 'text'}>
          {message}
        </AppText>
        {action && <Button isCompact {...action} />}
      </Column>
    </Row>
  );
}

/** Renders nothing while online. */
export function OfflineBanner({
  feature = 'general',
}: {
  feature?: 'general' | 'ai' | 'news' | 'downloads' | 'account';
}): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice tone="orange" icon="offline" message={t(`offline.${feature}`)} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADII.icon },
});
