import { z } from 'zod';
import { LEVELS } from '../../../src/domain/levels';
import { GENDERS, PARTS_OF_SPEECH, TOPICS } from '../../../src/domain/lexicon';
import { DEFECTIVE_KINDS } from '../../../src/domain/spanish/conjugation/types';
import type { SourceLocation } from '../sources/sourceError';
import {
  chineseSentenceSchema,
  chineseTextSchema,
  isSpeakable,
  plainTextSchema,
  spanishSentenceSchema,
  UNSPEAKABLE_MESSAGE,
} from '../sources/textSchemas';

const wordListSchema = plainTextSchema.transform(text => text.split(','));

/** What the inflection and pronunciation rules cannot derive. docs/content.md describes each key. */
const attributesSchema = z.strictObject({
  class: plainTextSchema.optional(),
  participle: wordListSchema.optional(),
  defective: z.enum(DEFECTIVE_KINDS).optional(),
  voseo: wordListSchema.optional(),
  feminine: plainTextSchema.optional(),
  plural: wordListSchema.optional(),
  number: z.enum(['singular', 'plural']).optional(),
  article: z.enum(['el', 'la', 'none']).optional(),
  short: plainTextSchema.optional(),
  variant: wordListSchema.optional(),
  spoken: plainTextSchema.optional(),
});

function parseAttributes(text: string): Record<string, string | undefined> {
  const pairs = text
    .split(';')
    .filter(Boolean)
    .map(pair => pair.split('='));
  return Object.fromEntries(pairs.map(([key = '', value]) => [key, value ?? '']));
}

function allowEmptyCell<TValue>(schema: z.ZodType<TValue>): z.ZodType<TValue | null> {
  return z.preprocess(cell => (cell === '' ? null : cell), schema.nullable());
}

export const lexiconRowSchema = z
  .strictObject({
    id: z.string().regex(/^w\d{5}$/),
    lemma: z.string().regex(/^[\p{Script=Latin}]+([ -][\p{Script=Latin}]+)*$/u, 'must be words without punctuation'),
    pos: z.enum(PARTS_OF_SPEECH),
    gender: allowEmptyCell(z.enum(GENDERS)),
    level: allowEmptyCell(z.enum(LEVELS)),
    frequencyRank: z.coerce.number().int().positive(),
    topic: z.enum(TOPICS),
    attributes: z.string().transform(parseAttributes).pipe(attributesSchema),
    meaningZh: chineseTextSchema,
    meaningEn: plainTextSchema,
    meaningJa: plainTextSchema,
    exampleEs: spanishSentenceSchema.refine(isSpeakable, UNSPEAKABLE_MESSAGE),
    exampleZh: chineseSentenceSchema,
  })
  .refine(row => (row.pos === 'noun') === (row.gender !== null), {
    path: ['gender'],
    error: 'must be set for nouns only',
  })
  .refine(row => row.pos !== 'verb' || /^\S*[aeií]r(se)?( |$)/.test(row.lemma), {
    path: ['lemma'],
    error: 'must start with an infinitive, optionally followed by -se, when pos is verb',
  });

export type LexiconRow = z.infer<typeof lexiconRowSchema> & { location: SourceLocation };
