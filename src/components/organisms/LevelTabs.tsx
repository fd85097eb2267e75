import type { ReactElement } from 'react';
import { canAccessLevel } from '../../domain/access';
import { LEVELS, type Level } from '../../domain/levels';
import { useIsPremium, useRequireLevel } from '../../hooks/access/useAccess';
import { SegmentedControl } from '../molecules';

/** A locked level opens the Paywall, and is selected after a purchase. */
export function LevelTabs({ level, onChange }: { level: Level; onChange: (level: Level) => void }): ReactElement {
  const isPremium = useIsPremium();
  const requireLevel = useRequireLevel();
  return (
    <SegmentedControl
      options={LEVELS.map(value => ({ value, label: value, isLocked: !canAccessLevel(value, isPremium) }))}
      value={level}
      onChange={newLevel => requireLevel(newLevel, () => onChange(newLevel))}
    />
  );
}
