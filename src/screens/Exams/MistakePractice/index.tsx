import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/molecules';
import { ExerciseRunner, QueryScreen, Screen } from '../../../components/templates';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { getMistakePracticeId } from '../../../domain/study/mistakes';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { useToday } from '../../../hooks/app/useToday';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import type { ScreenProps } from '../../../navigation/types';
import { useMistakeQuestionsQuery } from '../useMistakes';

export function MistakePracticeScreen({ route, navigation }: ScreenProps<'MistakePractice'>): ReactElement {
  const { t } = useTranslation();
  const appendEvents = useAppendEvents();
  const completionEvent = createLessonCompletedEvent('mistakes', {
    id: getMistakePracticeId(useToday()),
    level: useStudyLevel(),
  });
  const completeStep = (): void => appendEvents.mutate([completionEvent], { onSuccess: () => navigation.goBack() });
  return (
    <QueryScreen query={useMistakeQuestionsQuery(route.params.groupKey, route.params.questionCount)}>
      {questions =>
        questions.length === 0 ? (
          <Screen backIcon="close">
            <EmptyState
              icon="notebook"
              title={t('mistakes.emptyTitle')}
              message={t('mistakes.emptyMessage')}
              action={{ label: t('common.done'), onPress: completeStep }}
            />
          </Screen>
        ) : (
          <ExerciseRunner questions={questions} completionEvent={completionEvent} summaryMessage={t('mistakes.rule')} />
        )
      }
    </QueryScreen>
  );
}
