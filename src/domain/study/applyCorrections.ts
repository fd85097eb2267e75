import { escapeRegExp } from 'es-toolkit';
import type { Correction } from './questions';

/** Replaces the first whole-word occurrence of each original. One that is not in text changes nothing. */
export function applyCorrections(text: string, corrections: Pick<Correction, 'original' | 'corrected'>[]): string {
  return corrections.reduce(
    (result, { original, corrected }) =>
      result.replace(new RegExp(`(?<!\\p{L})${escapeRegExp(original)}(?!\\p{L})`, 'u'), () => corrected),
    text,
  );
}
