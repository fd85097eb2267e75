import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms';
import { LevelOptions } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import type { Level } from '../../../domain/levels';
import { useRequireLevel } from '../../../hooks/access/useAccess';
import { useSetting } from '../../../hooks/app/useSetting';
import type { ScreenProps } from '../../../navigation/types';

export function LevelPickerScreen({ navigation }: ScreenProps<'LevelPicker'>): ReactElement {
  const { t } = useTranslation();
  const requireLevel = useRequireLevel();
  const [targetLevel, setTargetLevel] = useSetting('targetLevel');

  // A locked level becomes the target whether or not the learner buys it.
  function selectLevel(level: Level): void {
    setTargetLevel(level);
    requireLevel(level, () => navigation.goBack());
  }

  return (
    <Screen title={t('settings.targetLevel')}>
      <AppText color="neutral">{t('onboarding.levelHint')}</AppText>
      <LevelOptions level={targetLevel} onChange={selectLevel} />
    </Screen>
  );
}
