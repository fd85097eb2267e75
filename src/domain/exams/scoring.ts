import { round, sum, sumBy } from 'es-toolkit';
import type { Level } from '../levels';
import type { ExamAttempt, OptionIndexesByItemId } from './attempt';
import { EXAM_FORMATS, type ObjectiveTestName, type TestName } from './formats';
import { listCriteria, MAX_BAND, RATING_SCALES, type CriterionValues, type RatedTestName } from './ratingScales';
import type { ExamTask } from './types';

export const MAX_TEST_SCORE = 25;
export const MAX_GROUP_SCORE = 50;
export const GROUP_PASS_SCORE = 30;
export const TEST_GROUPS = [
  ['reading', 'writing'],
  ['listening', 'speaking'],
] as const satisfies TestName[][];

export type TestScores = Partial<Record<TestName, number>>;

export interface ExamResult {
  groupScores: number[];
  totalScore: number;
  /** The points that the groups lack to reach GROUP_PASS_SCORE; 0 for a pass. */
  missingScore: number;
  isPass: boolean;
}

export function countCorrectItems(tasks: ExamTask[], answers: OptionIndexesByItemId): number {
  return tasks.flatMap(task => task.items).filter(item => answers[item.id] === item.answerIndex).length;
}

function countTestItems(level: Level, test: ObjectiveTestName): number {
  return sumBy(EXAM_FORMATS[level][test], task => task.itemCount);
}

export function calculateObjectiveScore(level: Level, test: ObjectiveTestName, correctCount: number): number {
  return (correctCount * MAX_TEST_SCORE) / countTestItems(level, test);
}

/** Returns the weighted band, from 0 to MAX_BAND, of one task. */
export function calculateTaskBand(level: Level, test: RatedTestName, bands: CriterionValues): number {
  const { criterionWeights } = RATING_SCALES[level][test];
  return (
    sumBy(listCriteria(level, test), criterion => (bands[criterion] ?? 0) * (criterionWeights[criterion] ?? 0)) / 100
  );
}

export function calculateRatedScore(level: Level, test: RatedTestName, bandsByTask: CriterionValues[]): number {
  const { taskWeights } = RATING_SCALES[level][test];
  const weightedBands = taskWeights.map(
    (weight, index) => weight * calculateTaskBand(level, test, bandsByTask[index] ?? {}),
  );
  return (sum(weightedBands) / sum(taskWeights)) * (MAX_TEST_SCORE / MAX_BAND);
}

function calculateTestScore({ level, submissions, ratings }: ExamAttempt, test: TestName): number | undefined {
  const submission = submissions[test];
  if (!submission) return undefined;
  if (test === 'reading' || test === 'listening')
    return calculateObjectiveScore(level, test, submission.correctCount ?? 0);
  const bandsByTask = RATING_SCALES[level][test].taskWeights.map((_weight, index) => ratings[test][index + 1]?.bands);
  return bandsByTask.every(bands => bands !== undefined) ? calculateRatedScore(level, test, bandsByTask) : undefined;
}

/** A test has no score until it is submitted and, for writing and speaking, every task is rated. */
export function calculateTestScores(attempt: ExamAttempt): TestScores {
  return Object.fromEntries(attempt.tests.map(test => [test, calculateTestScore(attempt, test)]));
}

/** Returns each group's score, or undefined for a group with an unscored test. Only the sum is rounded. */
export function calculateGroupScores(testScores: TestScores): (number | undefined)[] {
  return TEST_GROUPS.map(tests => {
    const scores = tests.map(test => testScores[test]);
    return scores.every(score => score !== undefined) ? round(sum(scores), 2) : undefined;
  });
}

export function calculateExamResult(testScores: TestScores): ExamResult | undefined {
  const groupScores = calculateGroupScores(testScores);
  if (!groupScores.every(score => score !== undefined)) return undefined;
  const missingScore = round(
    sumBy(groupScores, score => Math.max(0, GROUP_PASS_SCORE - score)),
    2,
  );
  return { groupScores, totalScore: round(sum(groupScores), 2), missingScore, isPass: missingScore === 0 };
}
