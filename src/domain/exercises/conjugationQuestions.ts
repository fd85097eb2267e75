import type { Entry } from '../lexicon';
import { buildConjugationTable, type TableTense } from '../spanish/conjugation/conjugationTable';
import type { Person } from '../spanish/conjugation/types';
import type { Question } from '../study/questions';
import { GAP_MARKER } from './types';

const SUBJECT_PRONOUNS: Record<Person, string> = {
  '1sg': 'yo',
  '2sg': 'tú',
  '3sg': 'él / ella / usted',
  '1pl': 'nosotros',
  '2pl': 'vosotros',
  '3pl': 'ellos / ustedes',
};
const IMPERATIVE_PRONOUNS: Record<Person, string> = { ...SUBJECT_PRONOUNS, '3sg': 'usted', '3pl': 'ustedes' };

export function getSubjectPronoun(tense: TableTense, person: Person): string {
  return (tense === 'imp' ? IMPERATIVE_PRONOUNS : SUBJECT_PRONOUNS)[person];
}

export interface ConjugationQuestion extends Question {
  tense: TableTense;
}

/** Returns a question for every form of a verb. Its explanation is the whole tense, with the answer marked. */
export function listConjugationQuestions(
  entry: Entry,
  formatTense: (tense: TableTense) => string,
): ConjugationQuestion[] {
  return buildConjugationTable(entry.lemma, entry.verbInflection ?? {}).tenses.flatMap(({ tense, forms }) =>
    forms.map(({ person, form, alternativeForm }) => ({
      tense,
      source: { kind: 'conjugation', entryId: entry.id, tense, person },
      exercise: {
        type: 'cloze',
        id: `${entry.id}:${tense}.${person}`,
        prompt: `${getSubjectPronoun(tense, person)} ${GAP_MARKER}`,
        hint: `${entry.lemma} · ${formatTense(tense)}`,
        translation: entry.meaning,
        answers: alternativeForm ? [form, alternativeForm] : [form],
        explanation: forms.map(other => (other.person === person ? `**${other.form}**` : other.form)).join(', '),
      },
    })),
  );
}
