import { range } from 'es-toolkit';

import { planDay } from './planDay';
import type { PlannerInput } from './types';

const EXAM_STEP = {
  kind: 'examTask',
  examId: 'exam',
  minutes: 10,
  task: { id: 'task', test: 'reading', taskNumber: 1, genre: 'letter' },
} as const;

const INPUT: PlannerInput = {
  dailyMinutes: 20,
  dayNumber: 1,
  daysUntilExam: null,
  weakerGroupIndex: undefined,
  dueCardCount: 0,
  newWordCount: 100,
  mistakeCount: 0,
  nextLessons: {
    grammar: { kind: 'grammar', lessonId: 'course', minutes: 6 },
    reading: { kind: 'reading', lessonId: 'course', minutes: 6 },
    readingTask: { ...EXAM_STEP, lessonId: 'group-1' },
    writing: { kind: 'writing', lessonId: 'group-1', examId: 'exam', taskNumber: 1, minutes: 13 },
    listeningTask: { ...EXAM_STEP, lessonId: 'group-2' },
    speaking: { kind: 'speaking', lessonId: 'group-2', minutes: 3 },
  },
};

/** Counts the days, of 42, whose plan starts with lessonId. */
function countDaysStartingWith(lessonId: string, changes: Partial<PlannerInput>) {
  const firstSteps = range(42).map(dayNumber => planDay({ ...INPUT, ...changes, dayNumber })[0]!);
  return firstSteps.filter(step => 'lessonId' in step && step.lessonId === lessonId).length;
}

it('limits a review backlog to 40% of the minutes', () => {
  expect(planDay({ ...INPUT, dueCardCount: 900 })[0]).toEqual({ kind: 'review', itemCount: 48, minutes: 8 });
});

it('adds no new words while there is a backlog', () => {
  expect(planDay({ ...INPUT, dueCardCount: 900 }).map(step => step.kind)).not.toContain('newWords');
});

it.each([
  [null, 36],
  [45, 21],
  [10, 0],
])('with %s days until the exam, the course comes first on %i of 42 days', (daysUntilExam, expectedDayCount) => {
  expect(countDaysStartingWith('course', { daysUntilExam })).toBe(expectedDayCount);
});

it('puts the weaker group first on two days of three', () => {
  expect(countDaysStartingWith('group-2', { daysUntilExam: 10, weakerGroupIndex: 1 })).toBe(28);
});

it('starts with each of the four tests in turn before the exam', () => {
  const firstSteps = range(4).map(dayNumber => planDay({ ...INPUT, daysUntilExam: 10, dayNumber })[0]);

  const { readingTask, writing, listeningTask, speaking } = INPUT.nextLessons;
  expect(firstSteps).toEqual([readingTask, writing, listeningTask, speaking]);
});

it('shortens the reviews to fit a long task of the weaker group', () => {
  const nextLessons = { ...INPUT.nextLessons, readingTask: { ...EXAM_STEP, lessonId: 'group-1', minutes: 18 } };

  const steps = planDay({
    ...INPUT,
    nextLessons,
    dayNumber: 0,
    daysUntilExam: 10,
    weakerGroupIndex: 0,
    dueCardCount: 40,
  });

  expect(steps).toMatchObject([{ kind: 'review', minutes: 2 }, { lessonId: 'group-1' }]);
});
