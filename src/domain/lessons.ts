import type { ChoiceExercise, Exercise } from './exercises/types';
import type { Level } from './levels';
import type { CurriculumTopic } from './lexicon';

export interface TranslatedText {
  es: string;
  zh: string;
}

export interface Sentence extends TranslatedText {
  /** The text for speech synthesis, if es contains digits, symbols or abbreviations. */
  spoken?: string;
}

export const GRAMMAR_CATEGORIES = [
  'orthography',
  'nouns',
  'articles',
  'adjectives',
  'determiners',
  'quantifiers',
  'pronouns',
  'prepositions',
  'adverbs',
  'comparison',
  'time-expressions',
  'ser-estar',
  'indicative',
  'subjunctive',
  'imperative',
  'non-finite-forms',
  'periphrases',
  'verb-constructions',
  'se-constructions',
  'questions',
  'sentence-structure',
  'connectors',
  'noun-clauses',
  'relative-clauses',
  'adverbial-clauses',
  'conditional-clauses',
  'reported-speech',
] as const;
export type GrammarCategory = (typeof GRAMMAR_CATEGORIES)[number];

export interface GrammarSummary {
  id: string;
  level: Level;
  /** One-based position in the teaching order of all levels. */
  position: number;
  category: GrammarCategory;
  titleZh: string;
  titleEs: string;
}

export interface ParadigmTable {
  columns: string[];
  rows: string[][];
}

export interface GrammarItem extends GrammarSummary {
  /** Each pattern is a list of slots separated by " + ". */
  patterns: string[];
  points: string[];
  table?: ParadigmTable;
  examples: Sentence[];
  mistake: { incorrect: string; correct: string; explanation: string };
  exercises: Exercise[];
}

export const READING_TYPES = ['email', 'notice', 'article', 'other'] as const;
export type ReadingType = (typeof READING_TYPES)[number];

export interface ReadingSummary {
  id: string;
  level: Level;
  type: ReadingType;
  topic: CurriculumTopic;
  titleEs: string;
  titleZh: string;
  wordCount: number;
}

export interface ReadingText extends ReadingSummary {
  paragraphs: Sentence[][];
  explanation: string;
  learningPoints: string[];
  grammarNotes: { grammarId: string; note: string }[];
  questions: ChoiceExercise[];
}

const READING_WORDS_PER_MINUTE: Record<Level, number> = { A1: 50, A2: 65, B1: 85, B2: 100 };

export function estimateReadingMinutes({ level, wordCount }: ReadingSummary): number {
  return Math.ceil(wordCount / READING_WORDS_PER_MINUTE[level]);
}
