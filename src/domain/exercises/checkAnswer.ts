import { createSearchKey, normalizeInput } from '../spanish/text';
import type { Exercise } from './types';

/** 'accentError' is an incorrect answer that differs from a correct one only in accents or ñ. */
export type AnswerVerdict = 'correct' | 'accentError' | 'incorrect';

/** The index of the chosen option, or the typed or ordered text. */
export type ExerciseResponse = number | string;

/** Ignores case, punctuation and spacing. */
export function checkTypedAnswer(typedText: string, answers: string[]): AnswerVerdict {
  const response = normalizeInput(typedText);
  const normalizedAnswers = answers.map(normalizeInput);
  if (normalizedAnswers.includes(response)) return 'correct';
  return normalizedAnswers.map(createSearchKey).includes(createSearchKey(response)) ? 'accentError' : 'incorrect';
}

export function checkResponse(exercise: Exercise, response: ExerciseResponse): AnswerVerdict {
  if (exercise.type === 'choice') return response === exercise.answerIndex ? 'correct' : 'incorrect';
  return checkTypedAnswer(String(response), exercise.answers);
}

export function getAnswerText(exercise: Exercise): string {
  if (exercise.type !== 'choice') return exercise.answers[0] ?? '';
  const option = exercise.options[exercise.answerIndex];
  return option?.title ?? option?.text ?? '';
}
