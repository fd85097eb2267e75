import { useTranslation } from 'react-i18next';
import { isChinese } from '../../../../domain/languages';
import { useUiLanguage } from '../../../../i18n/useUiLanguage';
import { formatExamTaskTitle, formatWritingTaskTitle } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';
import type { DailyPlan, TrackedStep } from '../../../../services/study/dailyPlan';

export interface StepAction {
  step: TrackedStep;
  title: string;
  openStep: () => void;
}

/** Gives each step of the plan its title and its destination. */
export function useStepActions({ steps, progress }: DailyPlan): StepAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lessons = [...progress.grammarItems, ...progress.readings, ...progress.oralCards];
  const titleKey = isChinese(useUiLanguage()) ? 'titleZh' : 'titleEs';
  const getLessonTitle = (lessonId: string): string => lessons.find(({ id }) => id === lessonId)?.[titleKey] ?? '';

  return steps.map((step): StepAction => {
    const count = step.remainingCount || ('itemCount' in step ? step.itemCount : 1);
    switch (step.kind) {
      case 'review':
        return {
          step,
          title: t('plan.reviewWords', { count }),
          openStep: () => navigation.navigate('Flashcards', { cardCount: count }),
        };
      case 'newWords':
        return {
          step,
          title: t('plan.learnWords', { count }),
          openStep: () => navigation.navigate('NewWords', { level: progress.level, wordCount: count }),
        };
      case 'mistakes':
        return {
          step,
          title: t('plan.retryMistakes', { count }),
          openStep: () => navigation.navigate('MistakePractice', { questionCount: count }),
        };
      case 'grammar':
        return {
          step,
          title: getLessonTitle(step.lessonId),
          openStep: () => navigation.navigate('GrammarLesson', { grammarId: step.lessonId }),
        };
      case 'reading':
        return {
          step,
          title: getLessonTitle(step.lessonId),
          openStep: () => navigation.navigate('Reader', { readingId: step.lessonId }),
        };
      case 'speaking':
        return {
          step,
          title: getLessonTitle(step.lessonId),
          openStep: () => navigation.navigate('OralTask', { cardId: step.lessonId }),
        };
      case 'writing':
        return {
          step,
          title: formatWritingTaskTitle(t, step),
          openStep: () => navigation.navigate('WritingPractice', { examId: step.examId, taskId: step.lessonId }),
        };
      case 'examTask':
        return {
          step,
          title: formatExamTaskTitle(t, step.task),
          openStep: () => navigation.navigate('TaskPractice', { examId: step.examId, taskId: step.lessonId }),
        };
    }
  });
}
