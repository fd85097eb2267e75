import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canAccessLevel } from '../../domain/access';
import type { Level } from '../../domain/levels';
import { useIsPremium, useOpenPaywall } from '../../hooks/access/useAccess';
import { EmptyState } from '../molecules';

export function LockedState({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <EmptyState
      icon="lock"
      title={t('access.lockedTitle', { level })}
      message={t('access.lockedMessage')}
      action={{ label: t('access.seePlans'), onPress: openPaywall }}
    />
  );
}

export function LevelGate({ level, children }: { level: Level; children: ReactNode }): ReactNode {
  return canAccessLevel(level, useIsPremium()) ? children : <LockedState level={level} />;
}
