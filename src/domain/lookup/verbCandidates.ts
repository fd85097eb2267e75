import { attachEnclitics, CLITICS, REFLEXIVE_PRONOUNS, splitEnclitics } from '../spanish/clitics';
import { HABER } from '../spanish/conjugation/paradigm';
import { AUXILIARY_TENSES, COMPOUND_TENSES, PERSONS } from '../spanish/conjugation/types';
import { createSearchKey, splitFirstWord } from '../spanish/text';
import { LEMMA_TAG, type Candidate } from './types';

const AUXILIARY_FORMS = COMPOUND_TENSES.flatMap(tense =>
  PERSONS.map((person, personIndex) => {
    const form = HABER[AUXILIARY_TENSES[tense]][personIndex] ?? '';
    return { form, searchKey: createSearchKey(form), tag: `${tense}.${person}` };
  }),
);

/** An infinitive or gerund has no person, so any reflexive pronoun agrees with it. */
function hasReflexiveClitic(tag: string, clitics: string[]): boolean {
  const person = PERSONS.find(candidatePerson => tag.endsWith(candidatePerson));
  const pronouns = person ? [REFLEXIVE_PRONOUNS[person]] : Object.values(REFLEXIVE_PRONOUNS);
  // Before a direct object pronoun, se, me and te are usually indirect objects: "se lo doy", "dámelo".
  const hasDirectObject = clitics.some(clitic => /^l[oa]/.test(clitic));
  return !hasDirectObject && pronouns.includes(clitics[0] ?? '');
}

/** Candidates for "búscamelo", "sentaos" and "darme cuenta". */
export function createEncliticCandidates(searchKey: string): Candidate[] {
  const [firstWord, remainder] = splitFirstWord(searchKey);
  return splitEnclitics(firstWord).map(({ verbForm, clitics }) => ({
    searchKey: verbForm + remainder,
    analyze: ({ form, tag, entry }) => {
      const [verb, complement] = splitFirstWord(form);
      const verbTag = tag === LEMMA_TAG && verb.endsWith('r') ? 'inf' : tag;
      if (entry.pos !== 'verb' || !/^(inf$|ger$|imp\.)/.test(verbTag)) return null;
      const spelling = attachEnclitics(verb, clitics) + complement;
      return { spelling, tag: `${verbTag}.clitic`, isReflexive: hasReflexiveClitic(verbTag, clitics) };
    },
  }));
}

/** Candidates for a verb after "no", pronouns or haber: "me voy", "no lo sé", "me he levantado". */
export function createVerbPhraseCandidates(searchKey: string): Candidate[] {
  const words = searchKey.split(' ');
  const verbIndex = words.findIndex(
    (word, index) => index === words.length - 1 || !(CLITICS.includes(word) || (index === 0 && word === 'no')),
  );
  const leadingWords = words.slice(0, verbIndex);
  const clitics = leadingWords.filter(word => word !== 'no');
  const participleKey = words.slice(verbIndex + 1).join(' ');

  const candidates: Candidate[] = [];
  if (leadingWords.length > 0) {
    candidates.push({
      searchKey: words.slice(verbIndex).join(' '),
      analyze: ({ form, tag }) =>
        /\.\d(sg|pl)$/.test(tag) && !tag.startsWith('imp.')
          ? { spelling: [...leadingWords, form].join(' '), tag, isReflexive: hasReflexiveClitic(tag, clitics) }
          : null,
    });
  }
  if (participleKey === '') return candidates;
  for (const auxiliary of AUXILIARY_FORMS.filter(form => form.searchKey === words[verbIndex])) {
    candidates.push({
      searchKey: participleKey,
      analyze: ({ form, tag }) =>
        tag === 'part'
          ? {
              spelling: [...leadingWords, auxiliary.form, form].join(' '),
              tag: auxiliary.tag,
              isReflexive: hasReflexiveClitic(auxiliary.tag, clitics),
            }
          : null,
    });
  }
  return candidates;
}
