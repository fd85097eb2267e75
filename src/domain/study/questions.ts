import type { ExamTaskSummary } from '../exams/types';
import type { Exercise } from '../exercises/types';
import type { Level } from '../levels';
import type { TableTense } from '../spanish/conjugation/conjugationTable';
import type { Person } from '../spanish/conjugation/types';

export interface Correction {
  original: string;
  corrected: string;
  reason: string;
  grammarId?: string | null;
}

/** Where a question comes from, with enough detail to ask it again. */
export type QuestionSource =
  | { kind: 'grammar'; level: Level; grammarId: string }
  | { kind: 'reading'; level: Level; readingId: string }
  | { kind: 'exam'; level: Level; examId: string; task: ExamTaskSummary; grammarId?: string }
  | { kind: 'conjugation'; entryId: string; tense: TableTense; person: Person }
  | ({ kind: 'correction' } & Correction)
  | { kind: 'check' };

export interface Question {
  exercise: Exercise;
  source: QuestionSource;
}
