import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms';
import { ListCard, ListRow } from '../../../../components/molecules';
import type { DailyPlan } from '../../../../services/study/dailyPlan';
import { ACTIVITY_STYLES } from '../../../../theme/activities';
import { useStepActions } from '../hooks/useStepActions';

export function PlanSteps({ plan }: { plan: DailyPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {useStepActions(plan).map(({ step, title, openStep }, index) => {
        const isComplete = step.remainingCount === 0;
        return (
          <ListRow
            key={index}
            leading={isComplete ? <IconTile icon="check" tone="lime" /> : <IconTile {...ACTIVITY_STYLES[step.kind]} />}
            title={title}
            subtitle={`${t(`activities.${step.kind}`)} · ${isComplete ? t('common.completed') : t('common.minutes', { count: step.minutes })}`}
            onPress={isComplete && !('lessonId' in step) ? undefined : openStep}
          />
        );
      })}
    </ListCard>
  );
}
