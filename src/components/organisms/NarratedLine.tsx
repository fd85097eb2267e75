import type { ReactElement, ReactNode } from 'react';
import { Pressable, type LayoutChangeEvent } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { Column } from '../atoms';

interface NarratedLineProps {
  isCurrent: boolean;
  startsParagraph?: boolean;
  /** Its space is always reserved, so that the text does not reflow when it appears. */
  action: ReactNode;
  onPress?: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** A sentence of a reading or a line of a dialogue, highlighted while it is the current one. */
export function NarratedLine({
  isCurrent,
  startsParagraph,
  action,
  onPress,
  onLayout,
  children,
}: NarratedLineProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.line, startsParagraph && styles.paragraphStart, isCurrent && styles.currentLine]}
    >
      <Column isFlexible>{children}</Column>
      <Column style={styles.action}>{action}</Column>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.icon,
  },
  paragraphStart: { marginTop: SPACING.md },
  currentLine: { backgroundColor: surfaces.lime },
  action: { width: SIZES.touchTarget, height: SIZES.touchTarget },
}));
