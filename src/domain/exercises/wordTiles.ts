import { shuffleWithSeed } from '../random';
import { checkTypedAnswer } from './checkAnswer';
import type { OrderExercise } from './types';

/** Returns the shuffled words of the answer, without the punctuation and initial capital that would reveal their order. */
export function createWordTiles({ id, answers }: OrderExercise): string[] {
  const [firstWord = '', ...otherWords] = (answers[0] ?? '')
    .replace(/[¿?¡!.,;:«»—…]/g, '')
    .trim()
    .split(/\s+/);
  const isName = answers.some(answer => answer.includes(` ${firstWord}`));
  const tiles = shuffleWithSeed([isName ? firstWord : firstWord.toLowerCase(), ...otherWords], id);
  return checkTypedAnswer(tiles.join(' '), answers) === 'correct' ? tiles.reverse() : tiles;
}
