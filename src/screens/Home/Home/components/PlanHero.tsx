import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, ProgressRing, Row } from '../../../../components/atoms';
import { BadgeButton, HeroCard } from '../../../../components/molecules';
import { NEW_WORD_BATCH_SIZE } from '../../../../domain/plan/types';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useAppNavigation } from '../../../../navigation/types';
import type { HomeData } from '../hooks/useHomeQuery';
import { useStepActions } from '../hooks/useStepActions';

export function PlanHero({ data }: { data: HomeData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [targetLevel] = useSetting('targetLevel');
  const { steps, progress, dueCardCount, daysUntilExam } = data;
  const remainingActions = useStepActions(data).filter(({ step }) => step.remainingCount > 0);
  const completedCount = steps.length - remainingActions.length;
  const [nextAction] = remainingActions;

  function formatHeadline(): string {
    if (daysUntilExam === 0) return t('home.examToday');
    if (daysUntilExam !== null) return t('home.daysUntilExam', { count: daysUntilExam });
    return t(nextAction ? 'home.greeting' : 'home.planDoneTitle');
  }

  function getMainAction(): { label: string; onPress: () => void } {
    if (nextAction) {
      const { step, title, openStep } = nextAction;
      return { label: 'lessonId' in step ? t(`home.nextStep.${step.kind}`) : title, onPress: openStep };
    }
    if (dueCardCount > 0)
      return {
        label: t('plan.reviewWords', { count: dueCardCount }),
        onPress: () => navigation.navigate('Flashcards', { cardCount: dueCardCount }),
      };
    return {
      label: t('plan.learnWords', { count: NEW_WORD_BATCH_SIZE }),
      onPress: () => navigation.navigate('NewWords', { level: progress.level, wordCount: NEW_WORD_BATCH_SIZE }),
    };
  }

  return (
    <HeroCard>
      <Row gap="md">
        <Column isFlexible align="flex-start">
          <BadgeButton
            icon={targetLevel === progress.level ? 'expand' : 'lock'}
            label={t('home.target', { level: targetLevel })}
            onPress={() => navigation.navigate('LevelPicker')}
          />
          <AppText variant="title">{formatHeadline()}</AppText>
          <AppText color="neutral">
            {nextAction
              ? t('home.remainingSteps', {
                  count: remainingActions.length,
                  minutes: sumBy(remainingActions, ({ step }) => step.minutes),
                })
              : t('home.planDone')}
          </AppText>
        </Column>
        <ProgressRing size={76} fraction={steps.length > 0 ? completedCount / steps.length : 1}>
          <AppText variant="label" maxFontSizeMultiplier={1.2}>{`${completedCount}/${steps.length}`}</AppText>
        </ProgressRing>
      </Row>
      <Button variant="accent" icon="arrow" {...getMainAction()} />
    </HeroCard>
  );
}
