import { omit } from 'es-toolkit';
import type { ChoiceExercise } from '../../../src/domain/exercises/types';
import type { ReadingText } from '../../../src/domain/lessons';
import { countWords } from '../../../src/domain/spanish/text';
import { createOptionShuffler } from '../questions/shuffleOptions';
import { joinSentences, type ReadingSource } from './schema';

export function compileReadingText(source: ReadingSource): ReadingText {
  const shuffleOptions = createOptionShuffler(source.id, source.questions.length);
  const questions = source.questions.map((question): ChoiceExercise => {
    const { options, answerIndex } = shuffleOptions(question);
    return {
      ...omit(question, ['answer', 'distractors']),
      type: 'choice',
      options: options.map(text => ({ text })),
      answerIndex,
    };
  });
  return { ...omit(source, ['location']), wordCount: countWords(joinSentences(source.paragraphs)), questions };
}
