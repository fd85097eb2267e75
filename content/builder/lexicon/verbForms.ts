import type { InflectedForm } from '../../../src/domain/lexicon';
import { isFormInUse } from '../../../src/domain/spanish/conjugation/defective';
import { buildParadigm } from '../../../src/domain/spanish/conjugation/paradigm';
import { PERSONS, SIMPLE_TENSES, type VerbInflection } from '../../../src/domain/spanish/conjugation/types';
import { parseVerbLemma } from '../../../src/domain/spanish/conjugation/verbLemma';
import type { LexiconRow } from './schema';

type VerbRow = Pick<LexiconRow, 'lemma' | 'attributes'>;

export function getVerbInflection({ attributes }: VerbRow): VerbInflection {
  return { conjugationClass: attributes.class, participles: attributes.participle, defective: attributes.defective };
}

function listParticipleForms(participle: string): InflectedForm[] {
  const stem = participle.slice(0, -1);
  return [
    { form: participle, tag: 'part' },
    { form: `${stem}a`, tag: 'part.f' },
    { form: `${stem}os`, tag: 'part.pl' },
    { form: `${stem}as`, tag: 'part.f.pl' },
  ];
}

/** Returns a verb's indexed forms. They have no pronouns: lookup removes those from the query. */
export function listVerbForms(row: VerbRow): InflectedForm[] {
  const { infinitive, isPronominal, complement } = parseVerbLemma(row.lemma);
  const inflection = getVerbInflection(row);
  const paradigm = buildParadigm(infinitive, inflection);

  const forms = SIMPLE_TENSES.flatMap(tense =>
    PERSONS.flatMap((person, personIndex) =>
      isFormInUse(inflection.defective, tense, person)
        ? { form: paradigm[tense][personIndex] ?? '', tag: `${tense}.${person}` }
        : [],
    ),
  );
  forms.push({ form: paradigm.gerund, tag: 'ger' }, ...paradigm.participles.flatMap(listParticipleForms));
  if (isPronominal) forms.push({ form: infinitive, tag: 'inf' });
  if (infinitive === 'haber') forms.push({ form: 'hay', tag: 'pres.3sg' });
  return [
    ...forms.map(({ form, tag }) => ({ form: form + complement, tag })),
    ...(row.attributes.voseo ?? []).map(form => ({ form, tag: 'voseo' })),
    ...(row.attributes.variant ?? []).map(form => ({ form, tag: 'variant' })),
  ];
}
