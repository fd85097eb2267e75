import { range } from 'es-toolkit';
import { shuffleWithSeed } from '../../../src/domain/random';

export const OPTION_COUNT = 3;

interface SourceOptions<TOption> {
  answer: TOption;
  distractors: TOption[];
}

type ShuffleOptions = <TOption>(source: SourceOptions<TOption>) => { options: TOption[]; answerIndex: number };

/**
 * Returns a function that orders the options of each of questionCount questions. Answer indexes are drawn without
 * replacement from a pool with one spare set, so they are evenly spread and the last cannot be deduced.
 */
export function createOptionShuffler(seed: string, questionCount: number): ShuffleOptions {
  const poolSize = (Math.ceil(questionCount / OPTION_COUNT) + 1) * OPTION_COUNT;
  const answerIndexes = shuffleWithSeed(range(poolSize), seed).map(index => index % OPTION_COUNT);
  return ({ answer, distractors }) => {
    const answerIndex = answerIndexes.pop() ?? 0;
    return { options: distractors.toSpliced(answerIndex, 0, answer), answerIndex };
  };
}

export function hasDistinctOptions({ answer, distractors }: SourceOptions<unknown>): boolean {
  return new Set([answer, ...distractors].map(option => JSON.stringify(option))).size === OPTION_COUNT;
}
