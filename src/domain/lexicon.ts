import type { Level } from './levels';
import type { VerbInflection } from './spanish/conjugation/types';

export const PARTS_OF_SPEECH = ['noun', 'verb', 'adj', 'adv', 'prep', 'conj', 'pron', 'other'] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** 'mf' is a noun that takes either article: el/la turista, el/la capital. */
export const GENDERS = ['m', 'f', 'mf'] as const;
export type Gender = (typeof GENDERS)[number];

/** The 20 topic areas of the Plan Curricular. */
export const CURRICULUM_TOPICS = [
  'identity',
  'relationships',
  'body',
  'character',
  'food',
  'housing',
  'education',
  'work',
  'leisure',
  'shopping',
  'travel',
  'services',
  'health',
  'nature',
  'media',
  'science',
  'arts',
  'economy',
  'society',
  'religion',
] as const;
export type CurriculumTopic = (typeof CURRICULUM_TOPICS)[number];

/** Vocabulary topics in display order. */
export const TOPICS = [
  'communication',
  ...CURRICULUM_TOPICS,
  'numbers',
  'time',
  'space',
  'qualities',
  'actions',
  'concepts',
  'function',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The fields of an entry that lists show. */
export interface EntrySummary {
  id: string;
  lemma: string;
  pos: PartOfSpeech;
  gender: Gender | null;
  article: string | null;
  level: Level | null;
  topic: Topic;
  frequencyRank: number;
  /** The meaning in the interface language. */
  meaning: string;
}

export interface Entry extends EntrySummary {
  ipa: string;
  /** The headword's form is marked with `**`. */
  exampleEs: string;
  exampleZh: string;
  /** Null unless pos is 'verb'. */
  verbInflection: VerbInflection | null;
  /** Feminine, plural and shortened forms. Empty for a verb. */
  nominalForms: InflectedForm[];
}

export interface InflectedForm {
  form: string;
  /** Dot-separated grammatical features, such as 'pret.1pl' or 'f.pl'. */
  tag: string;
}
