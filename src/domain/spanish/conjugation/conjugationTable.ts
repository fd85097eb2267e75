import { attachEnclitics, REFLEXIVE_PRONOUNS } from '../clitics';
import { isFormInUse } from './defective';
import { buildParadigm, HABER } from './paradigm';
import {
  AUXILIARY_TENSES,
  PERSONS,
  type CompoundTense,
  type Paradigm,
  type Person,
  type SimpleTense,
  type Tense,
  type VerbInflection,
} from './types';
import { parseVerbLemma } from './verbLemma';

/** Tenses in teaching order. A -se subjunctive is shown and accepted as the alternative of its -ra form. */
export const TABLE_TENSES = [
  'pres',
  'pret',
  'impf',
  'perf',
  'fut',
  'imp',
  'cond',
  'plup',
  'subj',
  'subjRa',
  'subjPerf',
  'subjPlupRa',
  'futPerf',
  'condPerf',
] as const satisfies Tense[];
export type TableTense = (typeof TABLE_TENSES)[number];

export const ALTERNATIVE_TENSES: Partial<Record<Tense, Tense>> = { subjRa: 'subjSe', subjPlupRa: 'subjPlupSe' };

export interface ConjugatedForm {
  person: Person;
  form: string;
  alternativeForm?: string;
  isIrregular: boolean;
}

export interface ConjugationTable {
  gerund: { form: string; isIrregular: boolean };
  participle: { form: string; isIrregular: boolean };
  /** Omits the tenses and persons that a defective verb lacks. */
  tenses: { tense: TableTense; forms: ConjugatedForm[] }[];
}

function isCompoundTense(tense: Tense): tense is CompoundTense {
  return tense in AUXILIARY_TENSES;
}

function getBareForm(paradigm: Paradigm, tense: Tense, person: Person): string {
  const getSimpleForm = (source: Paradigm, simpleTense: SimpleTense): string =>
    source[simpleTense][PERSONS.indexOf(person)] ?? '';
  return isCompoundTense(tense)
    ? `${getSimpleForm(HABER, AUXILIARY_TENSES[tense])} ${paradigm.participles[0] ?? ''}`
    : getSimpleForm(paradigm, tense);
}

export function buildConjugationTable(lemma: string, inflection: VerbInflection): ConjugationTable {
  const { infinitive, isPronominal, complement } = parseVerbLemma(lemma);
  const paradigm = buildParadigm(infinitive, inflection);
  const regularParadigm = buildParadigm(infinitive, {});
  // The spelling rules also derive conozco and huyo, which learners meet as irregular forms.
  const isIrregularForm = (form: string, regularForm: string): boolean =>
    form !== regularForm || (/(zc|[aeou]y)\S*$/.test(form) && !/zc|y/.test(infinitive));

  function getFullForm(tense: Tense, person: Person): string {
    const form = getBareForm(paradigm, tense, person);
    if (!isPronominal) return form + complement;
    const pronoun = REFLEXIVE_PRONOUNS[person];
    return (tense === 'imp' ? attachEnclitics(form, [pronoun]) : `${pronoun} ${form}`) + complement;
  }

  const tenses = TABLE_TENSES.map(tense => {
    const alternativeTense = ALTERNATIVE_TENSES[tense];
    const forms = PERSONS.filter(person => isFormInUse(inflection.defective, tense, person)).map(person => ({
      person,
      form: getFullForm(tense, person),
      alternativeForm: alternativeTense && getFullForm(alternativeTense, person),
      isIrregular: isIrregularForm(getBareForm(paradigm, tense, person), getBareForm(regularParadigm, tense, person)),
    }));
    return { tense, forms };
  });

  return {
    gerund: {
      form: (isPronominal ? attachEnclitics(paradigm.gerund, ['se']) : paradigm.gerund) + complement,
      isIrregular: isIrregularForm(paradigm.gerund, regularParadigm.gerund),
    },
    participle: {
      form: paradigm.participles.join(' / ') + complement,
      isIrregular: paradigm.participles[0] !== regularParadigm.participles[0],
    },
    tenses: tenses.filter(({ forms }) => forms.length > 0),
  };
}
