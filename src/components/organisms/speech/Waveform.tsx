import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { Row } from '../../atoms';
import { BRAND } from '../../../theme';

const BAR_SCALES = [0.3, 0.8, 0.5, 1, 0.35, 0.9, 0.25, 0.7, 0.45];
const HALF_CYCLE_MS = 380;

/** Shows that audio is being captured or played. It does not measure the sound. */
export function Waveform(): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 2, duration: 2 * HALF_CYCLE_MS, useNativeDriver: true }),
    );
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (!isReduced) animation.start();
    });
    return () => animation.stop();
  }, [phase]);

  return (
    <Row aria-hidden gap="xs" justify="center">
      {BAR_SCALES.map(scale => (
        <Animated.View
          key={scale}
          style={[
            styles.bar,
            {
              transform: [
                { scaleY: phase.interpolate({ inputRange: [0, 1, 2], outputRange: [scale, 1.2 - scale, scale] }) },
              ],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: 4, height: 24, borderRadius: 2, backgroundColor: BRAND.lime } });
