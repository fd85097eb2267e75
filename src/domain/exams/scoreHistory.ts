import { omitBy, sortBy } from 'es-toolkit';
import type { ExamAttempt } from './attempt';
import { calculateGroupScores, calculateTestScores, type TestScores } from './scoring';

export interface GroupScorePoint {
  time: number;
  groupScores: (number | undefined)[];
}

/** Returns both groups' scores after each scored attempt, using the latest score of each test so that single tests count. */
export function listGroupScoreHistory(attempts: ExamAttempt[]): GroupScorePoint[] {
  let latestScores: TestScores = {};
  return sortBy(attempts, ['startedAt']).flatMap(attempt => {
    const scores = omitBy(calculateTestScores(attempt), score => score === undefined);
    latestScores = { ...latestScores, ...scores };
    const groupScores = calculateGroupScores(latestScores);
    const hasNewPoint = Object.keys(scores).length > 0 && groupScores.some(score => score !== undefined);
    return hasNewPoint ? { time: attempt.startedAt, groupScores } : [];
  });
}

/** Returns 0 for reading and writing, 1 for listening and speaking, or undefined until both have different scores. */
export function findWeakerGroupIndex(attempts: ExamAttempt[]): 0 | 1 | undefined {
  const [firstScore, secondScore] = listGroupScoreHistory(attempts).at(-1)?.groupScores ?? [];
  if (firstScore === undefined || secondScore === undefined || firstScore === secondScore) return undefined;
  return firstScore < secondScore ? 0 : 1;
}
