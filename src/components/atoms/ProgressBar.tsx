import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, FILLS, RADII, type Tone } from '../../theme';

/** Decorative: the same figure must also appear as text. */
export function ProgressBar({
  value,
  maxValue,
  tone = 'lime',
}: {
  value: number;
  maxValue: number;
  tone?: Tone;
}): ReactElement {
  const styles = useStyles();
  const percent = clamp((100 * value) / Math.max(maxValue, 1), 0, 100);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, value > 0 && styles.started, { width: `${percent}%`, backgroundColor: FILLS[tone] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADII.pill, backgroundColor: surfaces.neutral },
  fill: { height: 6, borderRadius: RADII.pill },
  started: { minWidth: 6 },
}));
