import { removeStressMarks } from './text';

const ACCENTED_VOWELS: Record<string, string> = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };

// A strong or accented vowel with its glides, or weak vowels alone. An h does not separate a diphthong.
const NUCLEUS_PATTERN = /[iuü]{0,2}[aeoáéíóú](?:h?[iu](?![aeiouáéíóú]))?|[iuü]+/g;

/** Returns the index of the main vowel of each syllable of a lower-case word. */
export function findSyllableVowelIndexes(word: string): number[] {
  return Array.from(word.matchAll(NUCLEUS_PATTERN), match => {
    const strongVowelOffset = match[0].search(/[aeoáéíóú]/);
    return match.index + (strongVowelOffset === -1 ? match[0].length - 1 : strongVowelOffset);
  });
}

/** Returns the index of the stressed vowel of a lower-case word, or -1 if it has no vowel. */
export function findStressedVowelIndex(word: string): number {
  const accentIndex = word.search(/[áéíóú]/);
  if (accentIndex !== -1) return accentIndex;
  const vowelIndexes = findSyllableVowelIndexes(word);
  const isPenultimateStressed = vowelIndexes.length > 1 && /[aeiou][ns]?$/.test(word);
  return vowelIndexes[vowelIndexes.length - (isPenultimateStressed ? 2 : 1)] ?? -1;
}

/** Spells word with the stress at vowelIndex, writing an accent only where the 2010 RAE rules require one. */
export function spellWithStress(word: string, vowelIndex: number): string {
  const unmarkedWord = removeStressMarks(word);
  const accentedVowel = ACCENTED_VOWELS[unmarkedWord.charAt(vowelIndex)];
  if (accentedVowel === undefined || findStressedVowelIndex(unmarkedWord) === vowelIndex) return unmarkedWord;
  return unmarkedWord.slice(0, vowelIndex) + accentedVowel + unmarkedWord.slice(vowelIndex + 1);
}

/** Appends a suffix that does not move the stress: canción + es = canciones, levanta + te = levántate. */
export function appendUnstressedSuffix(word: string, suffix: string): string {
  return spellWithStress(word + suffix, findStressedVowelIndex(word));
}

/** Prepends a prefix that does not move the stress: man + ten = mantén, re + hice = rehíce. */
export function prependUnstressedPrefix(prefix: string, word: string): string {
  return spellWithStress(prefix + word, prefix.length + findStressedVowelIndex(word));
}
