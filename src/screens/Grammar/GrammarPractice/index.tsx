import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms';
import { ExerciseRunner, GatedScreen } from '../../../components/templates';
import type { GrammarItem } from '../../../domain/lessons';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { listGrammarQuestions } from '../../../domain/study/questions';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';
import { useLessonSequence } from '../useLessonSequence';

function GrammarPractice({ lesson }: { lesson: GrammarItem }): ReactElement {
  const { t } = useTranslation();
  const { nextLesson, openNextLesson } = useLessonSequence(lesson);
  return (
    <ExerciseRunner
      questions={listGrammarQuestions(lesson)}
      completionEvent={createLessonCompletedEvent('grammar', lesson)}
      summaryActions={nextLesson && <Button label={t('grammar.nextLesson')} onPress={openNextLesson} />}
    />
  );
}

export function GrammarPracticeScreen({ route }: ScreenProps<'GrammarPractice'>): ReactElement {
  return (
    <GatedScreen query={useDocumentQuery('grammar_item', route.params.grammarId)}>
      {lesson => <GrammarPractice lesson={lesson} />}
    </GatedScreen>
  );
}
