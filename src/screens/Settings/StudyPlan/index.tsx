import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms';
import { StudyPlanForm } from '../../../components/organisms';
import { Screen } from '../../../components/templates';

export function StudyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.title')}>
      <AppText color="neutral">{t('onboarding.planHint')}</AppText>
      <StudyPlanForm />
    </Screen>
  );
}
