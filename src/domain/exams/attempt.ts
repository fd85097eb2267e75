import type { Level } from '../levels';
import type { StudyEvent, TaskRating } from '../study/events';
import type { TestName } from './formats';
import type { RatedTestName } from './ratingScales';

export interface Writing {
  promptIndex: number;
  text: string;
}

export type OptionIndexesByItemId = Partial<Record<string, number | null>>;

export interface ExamAttempt {
  id: string;
  examId: string;
  examNumber: number;
  level: Level;
  /** All four tests, or the single test being practised. */
  tests: TestName[];
  startedAt: number;
  answers: OptionIndexesByItemId;
  flags: Partial<Record<string, boolean>>;
  writings: Partial<Record<string, Writing>>;
  /** correctCount is absent for writing and speaking. */
  submissions: Partial<Record<TestName, { correctCount?: number }>>;
  ratings: Record<RatedTestName, Partial<Record<number, TaskRating>>>;
}

function applyEvent(attempt: ExamAttempt | null, { subjectId, occurredAt, data }: StudyEvent): ExamAttempt | null {
  if (data.type === 'attemptStarted') {
    const { examId, examNumber, level, tests } = data;
    const progress = { answers: {}, flags: {}, writings: {}, submissions: {}, ratings: { writing: {}, speaking: {} } };
    return { id: subjectId, examId, examNumber, level, tests, startedAt: occurredAt, ...progress };
  }
  if (!attempt) return null;
  switch (data.type) {
    case 'itemAnswered':
      return { ...attempt, answers: { ...attempt.answers, [data.itemId]: data.optionIndex } };
    case 'itemFlagged':
      return { ...attempt, flags: { ...attempt.flags, [data.itemId]: data.isFlagged } };
    case 'writingSaved':
      return {
        ...attempt,
        writings: { ...attempt.writings, [data.taskId]: { promptIndex: data.promptIndex, text: data.text } },
      };
    case 'testSubmitted':
      return { ...attempt, submissions: { ...attempt.submissions, [data.test]: { correctCount: data.correctCount } } };
    case 'taskRated': {
      const testRatings = { ...attempt.ratings[data.test], [data.taskNumber]: data.rating };
      return { ...attempt, ratings: { ...attempt.ratings, [data.test]: testRatings } };
    }
    case 'attemptDiscarded':
      return null;
    default:
      return attempt;
  }
}

export function computeAttempt(events: StudyEvent[]): ExamAttempt | null {
  return events.reduce(applyEvent, null);
}

/** Returns undefined once every test of the attempt has been submitted. */
export function getCurrentTest(attempt: ExamAttempt): TestName | undefined {
  return attempt.tests.find(test => !attempt.submissions[test]);
}

export function isAnswered(attempt: ExamAttempt, itemId: string): boolean {
  return typeof attempt.answers[itemId] === 'number';
}
