import { sumBy, uniq } from 'es-toolkit';
import type { CountedStep, PlannerInput, PlanStep } from './types';

type LessonActivity = keyof PlannerInput['nextLessons'];

const ITEMS_PER_MINUTE: Record<CountedStep['kind'], number> = { review: 6, newWords: 2, mistakes: 2 };
// Reviews never take more than this share, so a backlog after missed days is spread over the following days.
const MAX_REVIEW_SHARE = 0.4;
const MIN_REVIEW_MINUTES = 2;
const MAX_MISTAKE_SHARE = 0.15;
const MAX_NEW_WORD_SHARE = 0.25;
const MAX_NEW_WORD_MINUTES = 10;
const FINAL_PHASE_DAYS = 21;
const EXAM_PHASE_DAYS = 60;
// These tasks can be longer than the whole plan. A shorter activity of the same exam group then replaces them.
const FALLBACK_ACTIVITIES: Partial<Record<LessonActivity, LessonActivity[]>> = {
  writing: ['readingTask', 'reading'],
  readingTask: ['reading'],
};

function rotate<T>(items: T[], offset: number): T[] {
  const index = offset % items.length;
  return [...items.slice(index), ...items.slice(0, index)];
}

/** Exam practice comes first on one day in seven, on every other day within 60 days of the exam, and daily within 21. */
function getExamPeriodDays(daysUntilExam: number | null): number {
  if (daysUntilExam === null || daysUntilExam > EXAM_PHASE_DAYS) return 7;
  return daysUntilExam > FINAL_PHASE_DAYS ? 2 : 1;
}

function orderActivities({ dayNumber, daysUntilExam, weakerGroupIndex }: PlannerInput): LessonActivity[] {
  const examPeriodDays = getExamPeriodDays(daysUntilExam);
  const periodNumber = Math.floor(dayNumber / examPeriodDays);
  const groupActivities: LessonActivity[][] = [
    ['readingTask', 'writing'],
    ['listeningTask', 'speaking'],
  ];
  // The weaker group is listed twice, so it comes first twice as often.
  const examCycle = [
    ...groupActivities.flat(),
    ...(weakerGroupIndex === undefined ? [] : (groupActivities[weakerGroupIndex] ?? [])),
  ];
  const examActivities = rotate(examCycle, periodNumber).flatMap(activity => [
    activity,
    ...(FALLBACK_ACTIVITIES[activity] ?? []),
  ]);
  const courseActivities = rotate<LessonActivity>(['grammar', 'reading'], dayNumber - periodNumber);
  return uniq(
    dayNumber % examPeriodDays === 0
      ? [...examActivities, ...courseActivities]
      : [...courseActivities, ...examActivities],
  );
}

/** Returns today's steps. Their minutes never add up to more than input.dailyMinutes. */
export function planDay(input: PlannerInput): PlanStep[] {
  const { dailyMinutes } = input;
  const steps: PlanStep[] = [];
  const getFreeMinutes = (): number => dailyMinutes - sumBy(steps, step => step.minutes);

  function addCountedStep(kind: CountedStep['kind'], availableCount: number, maxMinutes: number): number {
    const itemCount = Math.min(
      availableCount,
      Math.floor(Math.min(maxMinutes, getFreeMinutes())) * ITEMS_PER_MINUTE[kind],
    );
    if (itemCount > 0) steps.push({ kind, itemCount, minutes: Math.ceil(itemCount / ITEMS_PER_MINUTE[kind]) });
    return itemCount;
  }

  const lessons = orderActivities(input).flatMap(activity => input.nextLessons[activity] ?? []);
  const mainLesson = lessons.find(lesson => lesson.minutes <= dailyMinutes - MIN_REVIEW_MINUTES);
  const reviewMinutes = Math.min(dailyMinutes * MAX_REVIEW_SHARE, dailyMinutes - (mainLesson?.minutes ?? 0));
  const hasBacklog = addCountedStep('review', input.dueCardCount, reviewMinutes) < input.dueCardCount;
  if (mainLesson) steps.push(mainLesson);
  if (!hasBacklog) {
    addCountedStep('newWords', input.newWordCount, Math.min(dailyMinutes * MAX_NEW_WORD_SHARE, MAX_NEW_WORD_MINUTES));
  }
  addCountedStep('mistakes', input.mistakeCount, dailyMinutes * MAX_MISTAKE_SHARE);
  for (const lesson of lessons) {
    if (lesson !== mainLesson && lesson.minutes <= getFreeMinutes()) steps.push(lesson);
  }
  return steps;
}
