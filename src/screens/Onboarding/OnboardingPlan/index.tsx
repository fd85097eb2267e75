import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms';
import { PageHeading } from '../../../components/molecules';
import { StudyPlanForm } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import { useSetting } from '../../../hooks/app/useSetting';

export function OnboardingPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  return (
    <Screen
      title="2 / 2"
      footer={
        <Button variant="accent" label={t('onboarding.finish')} onPress={() => setHasCompletedOnboarding(true)} />
      }
    >
      <PageHeading title={t('onboarding.planTitle')} subtitle={t('onboarding.planHint')} />
      <StudyPlanForm />
    </Screen>
  );
}
