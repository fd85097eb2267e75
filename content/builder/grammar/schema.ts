import { z } from 'zod';
import { GAP_MARKER } from '../../../src/domain/exercises/types';
import { GRAMMAR_CATEGORIES } from '../../../src/domain/lessons';
import { LEVELS } from '../../../src/domain/levels';
import { normalizeInput } from '../../../src/domain/spanish/text';
import { hasDistinctOptions, OPTION_COUNT } from '../questions/shuffleOptions';
import type { SourceLocation } from '../sources/sourceError';
import {
  chineseTextSchema,
  plainTextSchema,
  sentenceSchema,
  slugSchema,
  spanishSentenceSchema,
  spanishTextSchema,
} from '../sources/textSchemas';

const MAX_TABLE_COLUMN_COUNT = 4;

function sortWords(sentence: string): string {
  return normalizeInput(sentence).split(' ').sort().join(' ');
}

const exerciseBaseSchema = z.strictObject({ id: slugSchema, explanation: chineseTextSchema });

const choiceSchema = exerciseBaseSchema
  .extend({
    type: z.literal('choice'),
    prompt: chineseTextSchema,
    translation: chineseTextSchema.optional(),
    answer: chineseTextSchema,
    distractors: z.array(chineseTextSchema).length(OPTION_COUNT - 1),
  })
  .refine(hasDistinctOptions, 'answer and distractors must all differ');

const clozeSchema = exerciseBaseSchema.extend({
  type: z.literal('cloze'),
  prompt: spanishTextSchema.refine(prompt => prompt.split(GAP_MARKER).length === 2, `must contain ${GAP_MARKER} once`),
  hint: chineseTextSchema.optional(),
  translation: chineseTextSchema,
  answers: z.array(plainTextSchema).min(1),
});

const orderSchema = exerciseBaseSchema.extend({
  type: z.literal('order'),
  translation: chineseTextSchema,
  answers: z
    .array(spanishSentenceSchema)
    .refine(answers => new Set(answers.map(sortWords)).size === 1, 'must be one or more orders of the same words'),
});

const tableSchema = z
  .strictObject({
    columns: z.array(chineseTextSchema).min(2).max(MAX_TABLE_COLUMN_COUNT),
    rows: z.array(z.array(chineseTextSchema)).min(1),
  })
  .refine(
    table => table.rows.every(row => row.length === table.columns.length),
    'each row must have one cell per column',
  );

export const grammarSourceSchema = z.strictObject({
  id: slugSchema,
  level: z.enum(LEVELS),
  position: z.int().positive(),
  category: z.enum(GRAMMAR_CATEGORIES),
  titleZh: chineseTextSchema,
  titleEs: plainTextSchema,
  patterns: z.array(chineseTextSchema).min(1).max(3),
  points: z.array(chineseTextSchema).min(3).max(5),
  table: tableSchema.optional(),
  examples: z
    .array(sentenceSchema.refine(example => /\*\*.+\*\*/.test(example.es), 'es must mark the target form with **'))
    .min(4),
  mistake: z.strictObject({ incorrect: plainTextSchema, correct: spanishTextSchema, explanation: chineseTextSchema }),
  exercises: z
    .array(z.discriminatedUnion('type', [choiceSchema, clozeSchema, orderSchema]))
    .min(6)
    .refine(exercises => new Set(exercises.map(({ type }) => type)).size === 3, 'must include choice, cloze and order'),
});

export type GrammarSource = z.infer<typeof grammarSourceSchema> & { location: SourceLocation };
