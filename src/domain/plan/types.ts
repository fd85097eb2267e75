import type { ExamTaskSummary } from '../exams/types';

export const DAILY_MINUTE_OPTIONS = [10, 15, 20, 30, 45, 60] as const;

/** A step that is complete once the lesson with lessonId is. */
export type LessonStep = { minutes: number; lessonId: string } & (
  | { kind: 'grammar' | 'reading' | 'speaking' }
  | { kind: 'examTask'; examId: string; task: ExamTaskSummary }
  | { kind: 'writing'; examId: string; taskNumber: number }
);

/** A step that is complete once the learner has done itemCount items today. */
export interface CountedStep {
  kind: 'review' | 'newWords' | 'mistakes';
  minutes: number;
  itemCount: number;
}

export type PlanStep = LessonStep | CountedStep;

export interface PlannerInput {
  dailyMinutes: number;
  /** Any number that grows by one each day. It rotates the activities. */
  dayNumber: number;
  /** Null without an exam date, or after it. */
  daysUntilExam: number | null;
  weakerGroupIndex: 0 | 1 | undefined;
  dueCardCount: number;
  newWordCount: number;
  mistakeCount: number;
  /** The next uncompleted lesson of each activity, among those that the learner can open. */
  nextLessons: Partial<
    Record<'grammar' | 'reading' | 'readingTask' | 'writing' | 'listeningTask' | 'speaking', LessonStep>
  >;
}

/** The number of new words in a session that is not part of the plan. */
export const NEW_WORD_BATCH_SIZE = 10;
