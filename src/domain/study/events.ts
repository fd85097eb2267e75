import type { TestName } from '../exams/formats';
import type { CriterionValues, RatedTestName } from '../exams/ratingScales';
import { checkResponse, type ExerciseResponse } from '../exercises/checkAnswer';
import type { ReviewRating } from '../flashcards/scheduling';
import type { Level } from '../levels';
import type { EntrySummary, Topic } from '../lexicon';
import type { Question, QuestionSource } from './questions';

export type LessonKind = 'grammar' | 'reading' | 'examTask' | 'writing' | 'speaking' | 'mistakes';

/** subjectId is an entry id. */
export type WordEventData =
  | { type: 'wordSaved'; level: Level | null; topic: Topic; contextSentence?: string }
  | { type: 'wordMarkedKnown'; level: Level | null; topic: Topic }
  | { type: 'wordRated'; rating: ReviewRating }
  | { type: 'wordDeleted' }
  | { type: 'wordEventUndone'; undoneEventId: string };

/** subjectId is the id of a grammar item, reading text, exam task, oral card or day's mistake practice. */
export interface LessonEventData {
  type: 'lessonCompleted';
  kind: LessonKind;
  level: Level;
}

/** subjectId is an exercise id. */
export interface QuestionEventData {
  type: 'questionAnswered';
  source: QuestionSource;
  /** Null for an AI correction. */
  response: ExerciseResponse | null;
  isCorrect: boolean;
}

export interface TaskRating {
  bands: CriterionValues;
  /** Absent for a blank text, which gets band 0 without a rater. */
  rater?: 'ai' | 'self';
}

/** subjectId is an attempt id. */
export type AttemptEventData =
  | { type: 'attemptStarted'; examId: string; examNumber: number; level: Level; tests: TestName[] }
  | { type: 'itemAnswered'; itemId: string; optionIndex: number | null }
  | { type: 'itemFlagged'; itemId: string; isFlagged: boolean }
  | { type: 'writingSaved'; taskId: string; promptIndex: number; text: string }
  | { type: 'testSubmitted'; test: TestName; correctCount?: number }
  | { type: 'taskRated'; test: RatedTestName; taskNumber: number; rating: TaskRating }
  | { type: 'attemptDiscarded' };

export type StudyEventData = WordEventData | LessonEventData | QuestionEventData | AttemptEventData;

export interface NewStudyEvent<TData extends StudyEventData = StudyEventData> {
  subjectId: string;
  data: TData;
}

/** One fact in the append-only log that all study state is computed from. */
export interface StudyEvent<TData extends StudyEventData = StudyEventData> extends NewStudyEvent<TData> {
  id: string;
  /** Epoch milliseconds by the phone's clock. Events are ordered by their server sequence, never by this. */
  occurredAt: number;
}

export function createWordSavedEvent({ id, level, topic }: EntrySummary, contextSentence?: string): NewStudyEvent {
  return { subjectId: id, data: { type: 'wordSaved', level, topic, contextSentence } };
}

export function createLessonCompletedEvent(kind: LessonKind, lesson: { id: string; level: Level }): NewStudyEvent {
  return { subjectId: lesson.id, data: { type: 'lessonCompleted', kind, level: lesson.level } };
}

export function createAnswerEvent({ exercise, source }: Question, response: ExerciseResponse): NewStudyEvent {
  const isCorrect = checkResponse(exercise, response) === 'correct';
  return { subjectId: exercise.id, data: { type: 'questionAnswered', source, response, isCorrect } };
}

export function createUndoEvents(entryId: string, eventIds: string[]): NewStudyEvent[] {
  return eventIds.map(undoneEventId => ({ subjectId: entryId, data: { type: 'wordEventUndone', undoneEventId } }));
}
