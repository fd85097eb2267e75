import { canAccessLevel } from '../access';
import { getStudyDay, type StudyDay } from '../studyDay';
import type { StudyEvent } from './events';
import type { QuestionSource } from './questions';

export type MistakeSource = Exclude<QuestionSource, { kind: 'check' }>;

export interface Mistake {
  questionId: string;
  source: MistakeSource;
  missedAt: number;
  /** The day of the first correct answer since the last incorrect one. */
  correctDay: StudyDay | null;
}

function applyEvent(mistake: Mistake | null, { subjectId, occurredAt, data }: StudyEvent): Mistake | null {
  if (data.type !== 'questionAnswered' || data.source.kind === 'check') return mistake;
  if (!data.isCorrect) return { questionId: subjectId, source: data.source, missedAt: occurredAt, correctDay: null };
  if (!mistake) return null;
  const day = getStudyDay(occurredAt);
  return mistake.correctDay === null || mistake.correctDay === day ? { ...mistake, correctDay: day } : null;
}

/** A question enters the notebook on an incorrect answer and leaves after correct answers on two different days. */
export function computeMistake(events: StudyEvent[]): Mistake | null {
  return events.reduce(applyEvent, null);
}

/** Mistakes with the same key are listed and retried together. */
export function getMistakeGroupKey(source: MistakeSource): string {
  if ('grammarId' in source && source.grammarId) return `grammar:${source.grammarId}`;
  if (source.kind === 'exam') return `exam:${source.level}:${source.task.test}:${source.task.taskNumber}`;
  if (source.kind === 'reading') return `reading:${source.level}`;
  return source.kind === 'conjugation' ? `conjugation:${source.tense}` : source.kind;
}

export function getMistakePracticeId(day: StudyDay): string {
  return `mistakes:${day}`;
}

/** Conjugations and AI corrections belong to no level, so they are always open. */
export function canOpenMistake({ source }: Mistake, isPremium: boolean): boolean {
  return !('level' in source) || canAccessLevel(source.level, isPremium);
}
