import { z } from 'zod';
import type { WordRange } from '../../../src/domain/exams/formats';
import { READING_TYPES, type Sentence } from '../../../src/domain/lessons';
import { LEVELS, type Level } from '../../../src/domain/levels';
import { CURRICULUM_TOPICS } from '../../../src/domain/lexicon';
import { isQuotedFrom } from '../questions/evidence';
import { hasDistinctOptions, OPTION_COUNT } from '../questions/shuffleOptions';
import { checkWordCount } from '../sources/checkWordCount';
import type { SourceLocation } from '../sources/sourceError';
import { chineseTextSchema, sentenceSchema, slugSchema, spanishTextSchema } from '../sources/textSchemas';

const WORD_RANGES: Record<Level, WordRange> = { A1: [60, 150], A2: [120, 250], B1: [220, 400], B2: [320, 450] };

export function joinSentences(paragraphs: Sentence[][]): string {
  return paragraphs
    .flat()
    .map(sentence => sentence.es)
    .join(' ');
}

const questionSchema = z
  .strictObject({
    id: slugSchema,
    prompt: spanishTextSchema,
    answer: spanishTextSchema,
    distractors: z.array(spanishTextSchema).length(OPTION_COUNT - 1),
    evidence: z.string().min(1),
    explanation: chineseTextSchema,
  })
  .refine(hasDistinctOptions, 'answer and distractors must all differ');

export const readingSourceSchema = z
  .strictObject({
    id: slugSchema,
    level: z.enum(LEVELS),
    type: z.enum(READING_TYPES),
    topic: z.enum(CURRICULUM_TOPICS),
    titleEs: spanishTextSchema,
    titleZh: chineseTextSchema,
    paragraphs: z.array(z.array(sentenceSchema).min(1)).min(1),
    explanation: chineseTextSchema,
    learningPoints: z.array(chineseTextSchema).min(3).max(5),
    grammarNotes: z
      .array(z.strictObject({ grammarId: slugSchema, note: chineseTextSchema }))
      .min(2)
      .max(3),
    questions: z.array(questionSchema).length(3),
  })
  .superRefine((reading, context) => {
    const text = joinSentences(reading.paragraphs);
    const [minWordCount, maxWordCount] = WORD_RANGES[reading.level];
    const wordRange: WordRange = [reading.type === 'notice' ? minWordCount / 2 : minWordCount, maxWordCount];
    for (const message of checkWordCount(text, wordRange)) {
      context.addIssue({ code: 'custom', path: ['paragraphs'], message });
    }
    for (const [index, question] of reading.questions.entries()) {
      if (isQuotedFrom(text, question.evidence)) continue;
      context.addIssue({
        code: 'custom',
        path: ['questions', index, 'evidence'],
        message: 'must quote the text verbatim',
      });
    }
  });

export type ReadingSource = z.infer<typeof readingSourceSchema> & { location: SourceLocation };
