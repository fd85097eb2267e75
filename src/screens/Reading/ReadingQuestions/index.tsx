import type { ReactElement } from 'react';
import { ExerciseRunner, GatedScreen } from '../../../components/templates';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { listReadingQuestions } from '../../../domain/study/questions';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';

export function ReadingQuestionsScreen({ route }: ScreenProps<'ReadingQuestions'>): ReactElement {
  return (
    <GatedScreen query={useDocumentQuery('reading_text', route.params.readingId)}>
      {reading => (
        <ExerciseRunner
          questions={listReadingQuestions(reading)}
          completionEvent={createLessonCompletedEvent('reading', reading)}
        />
      )}
    </GatedScreen>
  );
}
