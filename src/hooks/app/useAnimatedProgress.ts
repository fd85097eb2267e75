import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** Returns a value that starts at 0 and animates to toValue on the native driver, or jumps under Reduce Motion. */
export function useAnimatedProgress(toValue = 1, durationMs = 220): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      const duration = isReduced ? 0 : durationMs;
      Animated.timing(progress, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true }).start();
    });
  }, [progress, toValue, durationMs]);
  return progress;
}
