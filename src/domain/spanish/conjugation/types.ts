export const PERSONS = ['1sg', '2sg', '3sg', '1pl', '2pl', '3pl'] as const;
export type Person = (typeof PERSONS)[number];

export const SIMPLE_TENSES = ['pres', 'pret', 'impf', 'fut', 'cond', 'subj', 'subjRa', 'subjSe', 'imp'] as const;
export type SimpleTense = (typeof SIMPLE_TENSES)[number];

/** The tense of haber in each compound tense. */
export const AUXILIARY_TENSES = {
  perf: 'pres',
  plup: 'impf',
  futPerf: 'fut',
  condPerf: 'cond',
  subjPerf: 'subj',
  subjPlupRa: 'subjRa',
  subjPlupSe: 'subjSe',
} as const satisfies Record<string, SimpleTense>;
export type CompoundTense = keyof typeof AUXILIARY_TENSES;
export const COMPOUND_TENSES = Object.keys(AUXILIARY_TENSES) as CompoundTense[];

export type Tense = SimpleTense | CompoundTense;

/** The stem's last vowel under stress: pienso, cuento, pido, envío, actúo. */
export const STEM_CHANGES = ['ie', 'ue', 'i', 'í', 'ú'] as const;
export type StemChange = (typeof STEM_CHANGES)[number];

/**
 * impersonal: third person singular only (nevar). thirdPerson: both third persons (concernir).
 * habitual: present and imperfect tenses only (soler). noImperative: every tense but the imperative (haber).
 */
export const DEFECTIVE_KINDS = ['impersonal', 'thirdPerson', 'habitual', 'noImperative'] as const;
export type DefectiveKind = (typeof DEFECTIVE_KINDS)[number];

export interface VerbInflection {
  /** A stem change, or a key of IRREGULAR_MODELS that the infinitive ends with. Absent for a regular verb. */
  conjugationClass?: string;
  /** Replaces the derived participle. The first one forms the compound tenses. */
  participles?: string[];
  defective?: DefectiveKind;
}

/** The one-word forms of a verb, without pronouns. Each tense has six forms in PERSONS order; '' is a missing form. */
export interface Paradigm extends Record<SimpleTense, string[]> {
  gerund: string;
  participles: string[];
}
