import type { ExamTaskSummary } from '../exams/types';
import type { Exercise } from '../exercises/types';
import type { GrammarItem, ReadingText } from '../lessons';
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

export function listGrammarQuestions({ id, level, exercises }: GrammarItem): Question[] {
  return exercises.map(exercise => ({ exercise, source: { kind: 'grammar', level, grammarId: id } }));
}

export function listReadingQuestions({ id, level, titleEs, paragraphs, questions }: ReadingText): Question[] {
  const text = paragraphs.map(sentences => sentences.map(sentence => sentence.es).join(' ')).join('\n\n');
  return questions.map(question => ({
    exercise: { ...question, passages: [{ title: titleEs, text }] },
    source: { kind: 'reading', level, readingId: id },
  }));
}
