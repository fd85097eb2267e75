import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canAccessLevel, FREE_LEVEL } from '../../domain/access';
import { LEVELS, type Level } from '../../domain/levels';
import { useIsPremium } from '../../hooks/access/useAccess';
import { useAppNavigation } from '../../navigation/types';
import { AppText, Badge, Button, Column, Icon } from '../atoms';
import { RadioCard } from '../molecules';

export function LevelOptions({ level, onChange }: { level: Level; onChange: (level: Level) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  return (
    <>
      <Column role="radiogroup" gap="sm">
        {LEVELS.map(option => (
          <RadioCard key={option} isSelected={option === level} onPress={() => onChange(option)}>
            <Column isFlexible>
              <AppText variant="heading">{`${option} · ${t(`levels.${option}.name`)}`}</AppText>
              <AppText variant="caption" color="neutral">
                {t(`levels.${option}.description`)}
              </AppText>
            </Column>
            {!isPremium && option === FREE_LEVEL && <Badge tone="green" label={t('access.free')} />}
            {!canAccessLevel(option, isPremium) && (
              <Icon name="lock" color="neutral" size={18} label={t('access.locked')} />
            )}
          </RadioCard>
        ))}
      </Column>
      <Button
        variant="muted"
        icon="target"
        label={t('placement.start')}
        onPress={() => navigation.navigate('PlacementTest')}
      />
    </>
  );
}
