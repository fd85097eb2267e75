import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatClockTime } from '../../../i18n/formatters';
import { createThemedStyles, SIZES } from '../../../theme';
import { AppText, ProgressBar, Row } from '../../atoms';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_MS = 10_000;

interface SeekSliderProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekSlider({ positionMs, durationMs, onSeek }: SeekSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const shownPositionMs = draggedPositionMs ?? positionMs;
  const getPositionAt = (x: number): number => clamp(x / trackWidth, 0, 1) * durationMs;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(event => setDraggedPositionMs(getPositionAt(event.x)))
    .onUpdate(event => setDraggedPositionMs(getPositionAt(event.x)))
    // A tap never activates the pan, but it is finalized too.
    .onFinalize(event => {
      onSeek(getPositionAt(event.x));
      setDraggedPositionMs(null);
    });

  return (
    <Row gap="md">
      <AppText variant="caption" color="neutral" style={styles.time}>
        {formatClockTime(shownPositionMs / 1000)}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('audio.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs)}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={formatClockTime(positionMs / 1000)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS)
          }
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <ProgressBar value={shownPositionMs} maxValue={durationMs} />
          <View
            style={[styles.thumb, { left: `${Math.min(100, (100 * shownPositionMs) / Math.max(durationMs, 1))}%` }]}
          />
        </View>
      </GestureDetector>
      <AppText variant="caption" color="neutral" style={styles.time}>
        {formatClockTime(durationMs / 1000)}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
