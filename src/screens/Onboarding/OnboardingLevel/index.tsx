import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms';
import { PageHeading } from '../../../components/molecules';
import { LevelOptions } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import { useSetting } from '../../../hooks/app/useSetting';
import type { ScreenProps } from '../../../navigation/types';

export function OnboardingLevelScreen({ navigation }: ScreenProps<'OnboardingLevel'>): ReactElement {
  const { t } = useTranslation();
  const [targetLevel, setTargetLevel] = useSetting('targetLevel');
  return (
    <Screen
      title="1 / 2"
      footer={<Button label={t('common.continue')} onPress={() => navigation.navigate('OnboardingPlan')} />}
    >
      <PageHeading title={t('onboarding.levelTitle')} subtitle={t('onboarding.levelHint')} />
      <LevelOptions level={targetLevel} onChange={setTargetLevel} />
    </Screen>
  );
}
