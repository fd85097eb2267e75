import type { ReactElement } from 'react';
import { ExerciseRunner, GatedScreen } from '../../../components/templates';
import { listExamQuestions } from '../../../domain/exams/taskQuestions';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';

export function TaskPracticeScreen({ route }: ScreenProps<'TaskPractice'>): ReactElement {
  const { examId, taskId } = route.params;
  return (
    <GatedScreen query={useDocumentQuery('mock_exam', examId)}>
      {exam => (
        <ExerciseRunner
          questions={listExamQuestions(exam).filter(question => question.task.id === taskId)}
          completionEvent={createLessonCompletedEvent('examTask', { id: taskId, level: exam.level })}
        />
      )}
    </GatedScreen>
  );
}
