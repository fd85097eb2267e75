import { useIsFocused } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the remaining seconds. The countdown pauses while its screen or the app is hidden. */
export function useCountdown(initialSeconds: number, onTick: (remainingSeconds: number) => void): number {
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isFocused = useIsFocused();
  const hasExpired = remainingSeconds <= 0;
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    handleTick(remainingSeconds);
  }, [remainingSeconds]);

  useEffect(() => {
    if (hasExpired || !isFocused) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') setRemainingSeconds(seconds => seconds - 1);
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [hasExpired, isFocused]);

  return remainingSeconds;
}
