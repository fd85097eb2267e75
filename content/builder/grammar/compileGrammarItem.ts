import { omit } from 'es-toolkit';
import type { Exercise } from '../../../src/domain/exercises/types';
import type { GrammarItem } from '../../../src/domain/lessons';
import type { FormIndex } from '../lexicon/formIndex';
import { createOptionShuffler } from '../questions/shuffleOptions';
import { addSubjunctiveVariants } from './addSubjunctiveVariants';
import type { GrammarSource } from './schema';

export function compileGrammarItem(source: GrammarSource, formIndex: FormIndex): GrammarItem {
  const shuffleOptions = createOptionShuffler(
    source.id,
    source.exercises.filter(({ type }) => type === 'choice').length,
  );
  const exercises = source.exercises.map((exercise): Exercise => {
    // The imperfect subjunctive is taught at B2. Below it, an answer such as "fuera" is another word.
    if (exercise.type === 'cloze' && source.level === 'B2') {
      return { ...exercise, answers: addSubjunctiveVariants(exercise.answers, formIndex) };
    }
    if (exercise.type !== 'choice') return exercise;
    const { options, answerIndex } = shuffleOptions(exercise);
    return { ...omit(exercise, ['answer', 'distractors']), options: options.map(text => ({ text })), answerIndex };
  });
  return { ...omit(source, ['location']), exercises };
}
