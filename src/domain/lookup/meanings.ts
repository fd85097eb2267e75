import { normalizeInput } from '../spanish/text';

// Zhuyin letters and tone marks, which are only ever an unfinished IME composition.
const ZHUYIN_PATTERN = /[\u3105-\u312f\u02c7\u02c9-\u02cb\u02d9]/g;

export function removeZhuyin(text: string): string {
  return text.replace(ZHUYIN_PATTERN, '');
}

export function containsHanOrKana(text: string): boolean {
  return /[\u3040-\u30ff\u3400-\u9fff]/.test(text);
}

export function normalizeEnglishSense(sense: string): string {
  return normalizeInput(sense).replace(/^(to|the|an?) /, '');
}

/** Returns 0 if query is the first sense of a meaning, 1 if it is a later sense, and 2 if it is only part of one. */
export function rankMeaningMatch(meanings: string[], query: string): number {
  const senseIndexes = meanings.map(meaning =>
    meaning
      .replace(/（.*?）/g, '')
      .split(/[；、，]/)
      .findIndex(sense => sense === query || sense === `${query}的`),
  );
  if (senseIndexes.includes(0)) return 0;
  return senseIndexes.some(index => index > 0) ? 1 : 2;
}
