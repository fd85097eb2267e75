import { pick } from 'es-toolkit';
import type { ChoiceExercise } from '../exercises/types';
import type { Question } from '../study/questions';
import type { ExamTask, MockExam } from './types';

export interface ExamQuestion extends Question {
  exercise: ChoiceExercise;
  task: ExamTask;
}

/** Returns a task's items as self-contained questions, each with the texts, recording and options that it needs. */
function listTaskQuestions(exam: MockExam, task: ExamTask): ExamQuestion[] {
  const taskSummary = pick(task, ['id', 'test', 'taskNumber', 'genre']);
  return task.items.map(item => ({
    task,
    exercise: {
      ...item,
      instructions: task.instructions,
      options: item.options ?? task.pool ?? [],
      passages: item.passages ?? task.passages,
      recording: item.recording ?? task.recording,
    },
    source: { kind: 'exam', level: exam.level, examId: exam.id, task: taskSummary, grammarId: item.grammarId },
  }));
}

export function listExamQuestions(exam: MockExam): ExamQuestion[] {
  return [...exam.reading, ...exam.listening].flatMap(task => listTaskQuestions(exam, task));
}

/** In these tasks an option can answer only one item. */
export function hasExclusiveOptions({ kind }: Pick<ExamTask, 'kind'>): boolean {
  return kind === 'match' || kind === 'gapMatch';
}
