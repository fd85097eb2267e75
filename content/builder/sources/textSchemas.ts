import { z } from 'zod';
import { findSimplifiedCharacters } from '../chinese/findSimplifiedCharacters';

function countCharacter(text: string, character: string): number {
  return text.split(character).length - 1;
}

export const plainTextSchema = z
  .string()
  .min(1)
  .refine(text => text === text.trim().normalize('NFC'), 'must be NFC text without leading or trailing whitespace');

export const chineseTextSchema = plainTextSchema
  .refine(text => findSimplifiedCharacters(text).length === 0, {
    error: issue => `contains Simplified characters: ${findSimplifiedCharacters(String(issue.input)).join(' ')}`,
  })
  .refine(text => !/\p{Script=Han}[,;:?!()]/u.test(text), 'must use full-width punctuation after a Chinese character');

export const chineseSentenceSchema = chineseTextSchema.regex(
  /[。！？…」）]$/,
  'must end with full-width sentence punctuation',
);

export const spanishTextSchema = plainTextSchema.refine(
  text =>
    countCharacter(text, '¿') === countCharacter(text, '?') && countCharacter(text, '¡') === countCharacter(text, '!'),
  'must pair each ? with ¿ and each ! with ¡',
);

export const spanishSentenceSchema = spanishTextSchema.regex(/[.?!…»](\*\*)?$/, 'must end with sentence punctuation');

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words joined by hyphens');

export const translatedTextSchema = z.strictObject({ es: spanishTextSchema, zh: chineseTextSchema });

const UNSPEAKABLE_PATTERN =
  /[\d€%@&/ºª°+=]|\b[IVX]{2,}\b|\b(EE|UU|Avda|Tel|Tfno|etc|Dña|D|núm|dcha|izda)\.|\b(km|kg|cm|www)\b/;
export const UNSPEAKABLE_MESSAGE =
  'contains digits, symbols, Roman numerals or abbreviations, which speech synthesis misreads';

export function isSpeakable(text: string): boolean {
  return !UNSPEAKABLE_PATTERN.test(text);
}

export const sentenceSchema = translatedTextSchema
  .extend({ spoken: plainTextSchema.optional() })
  .refine(sentence => isSpeakable(sentence.spoken ?? sentence.es), `${UNSPEAKABLE_MESSAGE}; give "spoken" in words`);
