import { pick } from 'es-toolkit';
import { GAP_MARKER, type ChoiceExercise } from '../exercises/types';
import type { Question } from '../study/questions';
import type { ExamTask, MockExam } from './types';

export interface ExamQuestion extends Question {
  exercise: ChoiceExercise;
  task: ExamTask;
}

const EXCERPT_SIDE_WORD_COUNT = 9;

function createGapExcerpt(task: ExamTask, gapNumber: number): string | undefined {
  const [before = '', after] = (task.passages?.[0]?.text ?? '').split(`[${gapNumber}]`);
  if (after === undefined) return undefined;
  const wordsBefore = before.split(/\s+/).slice(-EXCERPT_SIDE_WORD_COUNT).join(' ');
  const wordsAfter = after.split(/\s+/).slice(0, EXCERPT_SIDE_WORD_COUNT).join(' ');
  return `… ${wordsBefore}${GAP_MARKER}${wordsAfter} …`;
}

/** Returns a task's items as self-contained questions, each with the texts, recording and options that it needs. */
function listTaskQuestions(exam: MockExam, task: ExamTask): ExamQuestion[] {
  const taskSummary = pick(task, ['id', 'test', 'taskNumber', 'genre']);
  return task.items.map((item, index) => ({
    task,
    exercise: {
      ...item,
      instructions: task.instructions,
      excerpt: createGapExcerpt(task, index + 1),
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
