import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from '../../theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
  /** Like isFlexible, but never smaller than its content. Use it inside a scroll view. */
  isGrowing?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  isFlexible,
  isGrowing,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layoutStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View style={[layoutStyle, isFlexible && styles.flexible, isGrowing && styles.growing, style]} {...viewProps} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...layoutProps
}: LayoutProps & { wraps?: boolean }): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, wraps && styles.wrapping, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
