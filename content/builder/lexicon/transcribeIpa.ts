import { findStressedVowelIndex, findSyllableVowelIndexes } from '../../../src/domain/spanish/stress';
import { removeStressMarks } from '../../../src/domain/spanish/text';

/**
 * Applied in order. Main vowels are upper case at this stage, so a lower-case i or u is a glide.
 * "ˈ" directly follows the stressed vowel until placeStressMark moves it.
 */
const GRAPHEME_RULES: [RegExp, string][] = [
  [/^(p(?=s)|g(?=n)|m(?=n))/, ''],
  [/^x/, 's'],
  [/x/g, 'ks'],
  [/ch/g, 'ʧ'],
  [/^sh|sh$/g, 'ʃ'],
  [/ll$/, 'l'],
  [/ll/g, 'ʝ'],
  [/j|g(?=[EIi])/g, 'x'],
  [/c(?=[EIi])|z/g, 'θ'],
  [/qu(?=[EIi])|ck|[cq]/g, 'k'],
  [/gu(?=[EIi])|g/g, 'ɡ'],
  [/(?<![AEIOUˈ])hi(?=E)|y(?=[AEIOUu])/g, 'ʝ'],
  [/^y$/, 'I'],
  [/y/g, 'i'],
  [/h/g, ''],
  [/v/g, 'b'],
  [/ñ/g, 'ɲ'],
  [/(?<!^|[lnsr]|^sUˈ?b)r(?!r)/g, 'ɾ'],
  [/rr/g, 'r'],
  [/n(?=[bpm])/g, 'm'],
  [/i(?=[AEIOU])/g, 'j'],
  [/[uü](?=[AEIOUj])/g, 'w'],
];

const STRESSED_SYLLABLE_PATTERN = /((?:[pbfkɡ][lɾ]|[td]ɾ|[^AEIOUiujw])?[jw]*[AEIOU])ˈ/;
const ADVERB_SUFFIX = 'mente';
// Shorter words that end in -mente are adjectives: demente, clemente.
const MIN_ADVERB_LENGTH = 9;

function placeStressMark(phonemes: string): string {
  return phonemes.replace(STRESSED_SYLLABLE_PATTERN, 'ˈ$1');
}

function transcribeWord(word: string): string {
  const vowelIndexes = findSyllableVowelIndexes(word);
  const stressedIndex = findStressedVowelIndex(word);
  const annotatedWord = removeStressMarks(word).replace(/./g, (letter, index: number) => {
    if (!vowelIndexes.includes(index)) return letter;
    return letter.toUpperCase() + (index === stressedIndex ? 'ˈ' : '');
  });
  const phonemes = GRAPHEME_RULES.reduce((text, [pattern, phoneme]) => text.replace(pattern, phoneme), annotatedWord);
  return placeStressMark(phonemes).toLowerCase().replace(/ʧ/g, 'tʃ');
}

const UNSTRESSED_WORDS = new Set(
  'a al con de del el en la las le les lo los me mi ni nos o os por que se si sin su te tu y'.split(' '),
);

/** Returns the phonemic Castilian transcription, with distinción and yeísmo, of text in Spanish orthography. */
export function transcribeIpa(text: string, isAdverb = false): string {
  const words = text
    .toLowerCase()
    .split(/[ -]/)
    .map(word => {
      if (isAdverb && word.length >= MIN_ADVERB_LENGTH && word.endsWith(ADVERB_SUFFIX)) {
        return transcribeWord(word.slice(0, -ADVERB_SUFFIX.length)).replace('ˈ', 'ˌ') + transcribeWord(ADVERB_SUFFIX);
      }
      return UNSTRESSED_WORDS.has(word) ? transcribeWord(word).replace('ˈ', '') : transcribeWord(word);
    });
  return `/${words.join(' ')}/`;
}
