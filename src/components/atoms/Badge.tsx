import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isLarge }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, isLarge && styles.large, { backgroundColor: useTheme().surfaces[tone] }]}>
      {icon && <Icon name={icon} color={tone} size={isLarge ? 16 : 13} />}
      <AppText variant={isLarge ? 'body' : 'badge'} weight="bold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.badge },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 5, borderRadius: RADII.pill },
  label: { fontVariant: ['tabular-nums'] },
});
