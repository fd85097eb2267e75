import type { Level } from '../levels';

export const TESTS = ['reading', 'listening', 'writing', 'speaking'] as const;
export type TestName = (typeof TESTS)[number];

export const OBJECTIVE_TESTS = ['reading', 'listening'] as const;
export type ObjectiveTestName = (typeof OBJECTIVE_TESTS)[number];

/**
 * choice: three options per item. match: a shared pool without reuse. assign: a shared pool with reuse.
 * gapMatch and gapChoice: like match and choice, with one item per gap of the text.
 */
export type TaskKind = 'choice' | 'match' | 'assign' | 'gapMatch' | 'gapChoice';

export type TaskGenre =
  | 'letter'
  | 'notices'
  | 'adverts'
  | 'information'
  | 'accounts'
  | 'narrative'
  | 'article'
  | 'fragments'
  | 'cloze'
  | 'dialogues'
  | 'messages'
  | 'descriptions'
  | 'conversation'
  | 'radio'
  | 'monologue'
  | 'opinions'
  | 'interview'
  | 'talk';

export type WordRange = [minWordCount: number, maxWordCount: number];

export interface TaskFormat {
  kind: TaskKind;
  genre: TaskGenre;
  itemCount: number;
  poolSize?: number;
  /** The part of the task that holds the input texts, and the length of each. */
  input: 'task' | 'item' | 'pool';
  words: WordRange;
  /** The number of texts when input is 'task'. Defaults to 1. */
  textCount?: number;
  pictureItemCount?: number;
}

export interface WritingTaskFormat {
  words: WordRange;
  /** The candidate chooses one of this many prompts. */
  promptCount: number;
}

interface ExamFormat extends Record<ObjectiveTestName, TaskFormat[]> {
  minutes: Record<TestName, number>;
  writing: WritingTaskFormat[];
}

/** The 2020 formats of A1 and A2 and the 2013 formats of B1 and B2. docs/exams.md gives their evidence. */
export const EXAM_FORMATS: Record<Level, ExamFormat> = {
  A1: {
    minutes: { reading: 45, listening: 25, writing: 25, speaking: 10 },
    reading: [
      { kind: 'choice', genre: 'letter', itemCount: 5, input: 'task', words: [150, 175], pictureItemCount: 1 },
      { kind: 'match', genre: 'notices', itemCount: 6, poolSize: 9, input: 'pool', words: [20, 30] },
      { kind: 'match', genre: 'adverts', itemCount: 6, poolSize: 9, input: 'pool', words: [20, 30] },
      { kind: 'choice', genre: 'information', itemCount: 8, input: 'task', words: [175, 210] },
    ],
    listening: [
      { kind: 'choice', genre: 'dialogues', itemCount: 5, input: 'item', words: [30, 40], pictureItemCount: 5 },
      {
        kind: 'match',
        genre: 'messages',
        itemCount: 5,
        poolSize: 8,
        input: 'item',
        words: [15, 30],
        pictureItemCount: 5,
      },
      { kind: 'match', genre: 'descriptions', itemCount: 8, poolSize: 11, input: 'item', words: [15, 25] },
      { kind: 'match', genre: 'conversation', itemCount: 7, poolSize: 8, input: 'task', words: [160, 185] },
    ],
    writing: [
      { words: [15, 25], promptCount: 1 },
      { words: [30, 40], promptCount: 1 },
    ],
  },
  A2: {
    minutes: { reading: 60, listening: 40, writing: 45, speaking: 12 },
    reading: [
      { kind: 'choice', genre: 'letter', itemCount: 5, input: 'task', words: [250, 300] },
      { kind: 'choice', genre: 'notices', itemCount: 8, input: 'item', words: [50, 80] },
      { kind: 'assign', genre: 'accounts', itemCount: 6, poolSize: 3, input: 'task', words: [100, 120], textCount: 3 },
      { kind: 'choice', genre: 'narrative', itemCount: 6, input: 'task', words: [375, 425] },
    ],
    listening: [
      { kind: 'choice', genre: 'dialogues', itemCount: 6, input: 'item', words: [50, 80], pictureItemCount: 6 },
      { kind: 'choice', genre: 'radio', itemCount: 6, input: 'item', words: [40, 60] },
      { kind: 'assign', genre: 'conversation', itemCount: 6, poolSize: 3, input: 'task', words: [225, 275] },
      { kind: 'match', genre: 'messages', itemCount: 7, poolSize: 10, input: 'item', words: [30, 50] },
    ],
    writing: [
      { words: [60, 70], promptCount: 1 },
      { words: [70, 80], promptCount: 2 },
    ],
  },
  B1: {
    minutes: { reading: 70, listening: 40, writing: 60, speaking: 15 },
    reading: [
      { kind: 'match', genre: 'adverts', itemCount: 6, poolSize: 9, input: 'pool', words: [40, 60] },
      { kind: 'choice', genre: 'article', itemCount: 6, input: 'task', words: [400, 450] },
      { kind: 'assign', genre: 'accounts', itemCount: 6, poolSize: 3, input: 'task', words: [100, 120], textCount: 3 },
      { kind: 'gapMatch', genre: 'fragments', itemCount: 6, poolSize: 8, input: 'task', words: [400, 450] },
      { kind: 'gapChoice', genre: 'cloze', itemCount: 6, input: 'task', words: [150, 200] },
    ],
    listening: [
      { kind: 'choice', genre: 'messages', itemCount: 6, input: 'item', words: [40, 60] },
      { kind: 'choice', genre: 'monologue', itemCount: 6, input: 'task', words: [400, 450] },
      // The official length is 350–400 words for the six items together.
      { kind: 'choice', genre: 'radio', itemCount: 6, input: 'item', words: [59, 66] },
      { kind: 'match', genre: 'opinions', itemCount: 6, poolSize: 9, input: 'item', words: [50, 70] },
      { kind: 'assign', genre: 'conversation', itemCount: 6, poolSize: 3, input: 'task', words: [250, 300] },
    ],
    writing: [
      { words: [100, 120], promptCount: 1 },
      { words: [130, 150], promptCount: 2 },
    ],
  },
  B2: {
    minutes: { reading: 70, listening: 40, writing: 80, speaking: 20 },
    reading: [
      { kind: 'choice', genre: 'article', itemCount: 6, input: 'task', words: [400, 450] },
      { kind: 'assign', genre: 'accounts', itemCount: 10, poolSize: 4, input: 'task', words: [130, 150], textCount: 4 },
      { kind: 'gapMatch', genre: 'fragments', itemCount: 6, poolSize: 8, input: 'task', words: [400, 450] },
      { kind: 'gapChoice', genre: 'cloze', itemCount: 14, input: 'task', words: [400, 450] },
    ],
    listening: [
      { kind: 'choice', genre: 'dialogues', itemCount: 6, input: 'item', words: [40, 60] },
      { kind: 'assign', genre: 'conversation', itemCount: 6, poolSize: 3, input: 'task', words: [250, 300] },
      { kind: 'choice', genre: 'interview', itemCount: 6, input: 'task', words: [400, 450] },
      { kind: 'match', genre: 'opinions', itemCount: 6, poolSize: 9, input: 'item', words: [50, 70] },
      { kind: 'choice', genre: 'talk', itemCount: 6, input: 'task', words: [400, 450] },
    ],
    writing: [
      { words: [150, 180], promptCount: 1 },
      { words: [150, 180], promptCount: 2 },
    ],
  },
};
