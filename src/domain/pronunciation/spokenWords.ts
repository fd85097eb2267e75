import { toCardinal } from 'n2words/es-ES';
import { findStressedVowelIndex, spellWithStress } from '../spanish/stress';

const MAX_SPELLED_DIGIT_COUNT = 12;

/** Applied in order. Letters with one sound get one symbol; an upper-case symbol is not matched by later rules. */
const SOUND_RULES: [RegExp, string][] = [
  // A recognizer writes "21" for veintiuno, veintiún and veintiuna, and "200" for doscientos and doscientas.
  [/^veinti(uno|ún|una)$/, 'veintiuno'],
  [/(?<=[cn])ientas$/, 'ientos'],
  [/ch/g, 'C'],
  [/h/g, ''],
  [/v/g, 'b'],
  [/g(?=[eiéí])/g, 'j'],
  [/gu(?=[eiéí])/g, 'g'],
  [/c(?=[eiéí])/g, 'z'],
  [/qu|c/g, 'k'],
  [/ll|y(?=[aeiouáéíóú])/g, 'Y'],
  [/y/g, 'i'],
  [/ü/g, 'u'],
  [/^r|rr/g, 'R'],
];

/** Splits text into the words that a speaker says, with digits spelled out. */
export function listSpokenWords(text: string): string[] {
  const spelledText = text
    .replace(/\d+/g, digits =>
      digits === '1' || digits.length > MAX_SPELLED_DIGIT_COUNT ? digits : ` ${toCardinal(digits)} `,
    )
    .replace(/ y uno /g, ' y 1 ');
  return spelledText.match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns a key that two words share only if they sound the same in Castilian: hola and ola, tuvo and tubo. */
export function createSoundKey(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  // This removes an accent that does not move the stress (tú, cómo) and keeps one that does (habló).
  const respelledWord = spellWithStress(lowerCaseWord, findStressedVowelIndex(lowerCaseWord));
  return SOUND_RULES.reduce((key, [pattern, symbol]) => key.replace(pattern, symbol), respelledWord);
}

/** The digit 1 is left unspelled because it is read as un, uno or una. */
export function soundsTheSame(leftWord: string, rightWord: string): boolean {
  const keys = [createSoundKey(leftWord), createSoundKey(rightWord)];
  return keys[0] === keys[1] || (keys.includes('1') && keys.some(key => /^un[oa]?$/.test(key)));
}
