import type { InflectedForm } from '../../../src/domain/lexicon';
import {
  appendUnstressedSuffix,
  findStressedVowelIndex,
  findSyllableVowelIndexes,
} from '../../../src/domain/spanish/stress';
import type { LexiconRow } from './schema';

type NominalRow = Pick<LexiconRow, 'lemma' | 'pos' | 'gender' | 'attributes'>;

const INVARIABLE_COMPARATIVE_PATTERN = /(erior|^mejor|^peor|^mayor|^menor)$/;
const PREPOSITIONS = ['a', 'al', 'con', 'de', 'del', 'en', 'para', 'por', 'sin', 'sobre'];

function pluralizeWord(word: string): string {
  if (/[aeiouáéó]$/.test(word)) return `${word}s`;
  if (/[íú]$/.test(word)) return `${word}es`;
  if (/[sx]$/.test(word)) {
    const isLastSyllableStressed = findStressedVowelIndex(word) === findSyllableVowelIndexes(word).at(-1);
    return isLastSyllableStressed && /[aeiouáéíóú].$/.test(word) ? appendUnstressedSuffix(word, 'es') : word;
  }
  if (/[aeiouáéíóú][lrndjy]$|z$/.test(word)) return appendUnstressedSuffix(word, 'es').replace(/zes$/, 'ces');
  return `${word}s`;
}

/** Inflects the words before the first preposition: "centros comerciales", "fines de semana". */
function pluralizePhrase(phrase: string): string {
  const words = phrase.split(' ');
  const prepositionIndex = words.length > 1 ? words.findIndex(word => PREPOSITIONS.includes(word)) : -1;
  return words
    .map((word, index) => (prepositionIndex === -1 || index < prepositionIndex ? pluralizeWord(word) : word))
    .join(' ');
}

function deriveFeminineAdjective(lemma: string): string {
  if (lemma.includes(' ') || INVARIABLE_COMPARATIVE_PATTERN.test(lemma)) return lemma;
  if (lemma.endsWith('o')) return lemma.replace(/o$/, 'a');
  return /(or|ón|án|ín|és)$/.test(lemma) ? appendUnstressedSuffix(lemma, 'a') : lemma;
}

/** Returns the feminine, plural, shortened and variant forms of a row that differ from its lemma. */
export function listNominalForms({ lemma, pos, attributes }: NominalRow): InflectedForm[] {
  const hasDerivedPlural = (pos === 'noun' || (pos === 'adj' && !lemma.includes(' '))) && !attributes.number;
  const plurals = attributes.plural ?? (hasDerivedPlural ? [pluralizePhrase(lemma)] : []);
  const feminine = attributes.feminine ?? (pos === 'adj' ? deriveFeminineAdjective(lemma) : lemma);

  const forms = [{ form: feminine, tag: 'f' }, ...plurals.map(form => ({ form, tag: 'pl' }))];
  if (feminine !== lemma && plurals.length > 0) forms.push({ form: pluralizePhrase(feminine), tag: 'f.pl' });
  if (attributes.short) forms.push({ form: attributes.short, tag: 'short' });
  for (const form of attributes.variant ?? []) forms.push({ form, tag: 'variant' });
  return forms.filter(({ form }) => form !== lemma);
}

export function getDefiniteArticle({ lemma, gender, attributes }: NominalRow): string | null {
  if (gender === null || attributes.article === 'none') return null;
  if (attributes.article) return attributes.article;
  if (attributes.number === 'plural') return { m: 'los', f: 'las', mf: 'los/las' }[gender];
  const [firstWord = ''] = lemma.split(' ');
  const startsWithStressedA = /^h?[aá]$/.test(firstWord.slice(0, findStressedVowelIndex(firstWord) + 1));
  return { m: 'el', f: startsWithStressedA ? 'el' : 'la', mf: 'el/la' }[gender];
}
