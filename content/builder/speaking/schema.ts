import { z } from 'zod';
import { LEVELS } from '../../../src/domain/levels';
import { ORAL_TASK_FORMATS } from '../../../src/domain/speaking/oralTasks';
import type { SourceLocation } from '../sources/sourceError';
import { chineseTextSchema, slugSchema, spanishTextSchema, translatedTextSchema } from '../sources/textSchemas';

export const chartSchema = z.strictObject({
  title: spanishTextSchema,
  bars: z
    .array(z.strictObject({ label: spanishTextSchema, percent: z.number().min(0).max(100) }))
    .min(3)
    .max(7),
});

export const oralCardSourceSchema = z
  .strictObject({
    id: slugSchema,
    level: z.enum(LEVELS),
    taskNumber: z.int().positive(),
    titleEs: spanishTextSchema,
    titleZh: chineseTextSchema,
    instructions: translatedTextSchema,
    prompts: z.array(translatedTextSchema).min(2).max(7),
    /** The name of an SVG file in speaking/scenes/, without its extension. */
    sceneId: slugSchema.optional(),
    chart: chartSchema.optional(),
    /** Read by the server, which puts it in the examiner's prompt. */
    examinerRole: spanishTextSchema,
    examinerQuestions: z.array(spanishTextSchema).min(3).max(8),
    modelAnswer: spanishTextSchema,
  })
  .superRefine((card, context) => {
    const kind = ORAL_TASK_FORMATS[card.level][card.taskNumber - 1]?.kind;
    if (!kind) context.addIssue({ code: 'custom', path: ['taskNumber'], message: `is not a task of ${card.level}` });
    if ((kind === 'photo' || kind === 'speculation') && !card.sceneId) {
      context.addIssue({ code: 'custom', path: ['sceneId'], message: `is required for a ${kind} task` });
    }
    if (kind === 'survey' && !card.chart) {
      context.addIssue({ code: 'custom', path: ['chart'], message: 'is required for a survey task' });
    }
  });

export type OralCardSource = z.infer<typeof oralCardSourceSchema> & { location: SourceLocation };
