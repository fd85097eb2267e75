import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/RuntimeContext';
import { canAccessLevel, FREE_LEVEL, hasPremiumAccess } from '../../domain/access';
import type { Level } from '../../domain/levels';
import { useAppNavigation } from '../../navigation/types';
import type { RootState } from '../../store/openStore';
import { useSetting } from '../app/useSetting';

export function useIsPremium(): boolean {
  const { clock } = useServices();
  return useSelector((state: RootState) => hasPremiumAccess(state.entitlement, clock.getTime()));
}

/** The target level if the learner can open it, otherwise the free level. */
export function useStudyLevel(): Level {
  const [targetLevel] = useSetting('targetLevel');
  return canAccessLevel(targetLevel, useIsPremium()) ? targetLevel : FREE_LEVEL;
}

/** Returns a function that opens the Paywall and, if the learner comes back with premium, calls onUnlock. */
export function useOpenPaywall(): (onUnlock?: () => void) => void {
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const onUnlockRef = useRef<() => void>(undefined);

  const handleReturn = useEffectEvent(() => {
    const onUnlock = onUnlockRef.current;
    onUnlockRef.current = undefined;
    if (isPremium) onUnlock?.();
  });
  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused]);

  return onUnlock => {
    onUnlockRef.current = onUnlock;
    navigation.navigate('Paywall');
  };
}

/** Returns a function that runs action at once if level is open, and otherwise after a purchase. */
export function useRequireLevel(): (level: Level, action: () => void) => void {
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  return (level, action) => (canAccessLevel(level, isPremium) ? action() : openPaywall(action));
}
