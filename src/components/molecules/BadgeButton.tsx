import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme';
import { Badge, Touchable } from '../atoms';

type BadgeButtonProps = ComponentProps<typeof Badge> & { accessibleLabel?: string; onPress: () => void };

export function BadgeButton({ accessibleLabel, onPress, ...badgeProps }: BadgeButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibleLabel} onPress={() => onPress()} style={styles.touchTarget}>
      <Badge isLarge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
