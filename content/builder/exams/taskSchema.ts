import { z } from 'zod';
import { VOICES } from '../../../src/domain/exercises/types';
import { OPTION_COUNT } from '../questions/shuffleOptions';
import {
  chineseTextSchema,
  isSpeakable,
  plainTextSchema,
  slugSchema,
  spanishTextSchema,
  translatedTextSchema,
  UNSPEAKABLE_MESSAGE,
} from '../sources/textSchemas';
import { chartSchema } from '../speaking/schema';
import { hasIllustration } from './illustrations';

const passageSchema = z.strictObject({ title: spanishTextSchema.optional(), text: spanishTextSchema });

const scriptSchema = z
  .array(
    z.strictObject({
      speaker: plainTextSchema,
      voice: z.enum(VOICES),
      text: spanishTextSchema.refine(isSpeakable, UNSPEAKABLE_MESSAGE),
    }),
  )
  .min(1)
  .refine(
    lines => new Set(lines.map(line => line.speaker)).size === new Set(lines.map(line => line.voice)).size,
    'each speaker must have a voice of their own',
  );

const optionObjectSchema = z.strictObject({
  title: spanishTextSchema.optional(),
  text: spanishTextSchema,
  pictures: z.array(z.string().refine(hasIllustration, 'is not a Fluent Emoji illustration')).min(1).max(2).optional(),
  caption: plainTextSchema.optional(),
});

const optionSchema = z.preprocess(
  option => (typeof option === 'string' ? { text: option } : option),
  optionObjectSchema,
);

const itemSchema = z.strictObject({
  id: slugSchema,
  passage: passageSchema.optional(),
  script: scriptSchema.optional(),
  prompt: spanishTextSchema,
  answer: optionSchema.optional(),
  distractors: z
    .array(optionSchema)
    .length(OPTION_COUNT - 1)
    .optional(),
  answerKey: z.string().optional(),
  evidence: z.string().min(1),
  explanation: chineseTextSchema,
  grammarId: slugSchema.optional(),
});

export const taskSchema = z.strictObject({
  id: slugSchema,
  instructions: spanishTextSchema,
  passages: z.array(passageSchema).optional(),
  script: scriptSchema.optional(),
  pool: z.array(optionObjectSchema.extend({ key: slugSchema })).optional(),
  items: z.array(itemSchema),
});

export const writingTaskSchema = z.strictObject({
  id: slugSchema,
  prompts: z.array(
    z.strictObject({
      instructions: translatedTextSchema,
      passage: passageSchema.optional(),
      script: scriptSchema.optional(),
      chart: chartSchema.optional(),
      requiredPoints: z.array(translatedTextSchema).min(3),
      modelAnswer: spanishTextSchema,
    }),
  ),
});

export type OptionSource = z.infer<typeof optionObjectSchema>;
export type ItemSource = z.infer<typeof itemSchema>;
export type TaskSource = z.infer<typeof taskSchema>;
export type WritingTaskSource = z.infer<typeof writingTaskSchema>;
