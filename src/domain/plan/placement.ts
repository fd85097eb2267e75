import { chunk } from 'es-toolkit';
import { LEVELS, type Level } from '../levels';

export const PLACEMENT_QUESTIONS_PER_LEVEL = 5;
const MIN_CORRECT_COUNT = 4;

/**
 * Takes the results so far of a test that asks each level's questions in turn. Returns the first level that the
 * learner has not mastered, or undefined while more answers are needed.
 */
export function suggestLevel(results: boolean[]): Level | undefined {
  const resultsByLevel = chunk(results, PLACEMENT_QUESTIONS_PER_LEVEL);
  for (const [levelIndex, level] of LEVELS.entries()) {
    const levelResults = resultsByLevel[levelIndex] ?? [];
    if (levelResults.length < PLACEMENT_QUESTIONS_PER_LEVEL) return undefined;
    if (levelResults.filter(Boolean).length < MIN_CORRECT_COUNT) return level;
  }
  return 'B2';
}
