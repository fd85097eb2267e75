import type { Person } from './conjugation/types';
import { findStressedVowelIndex, spellWithStress } from './stress';

export const REFLEXIVE_PRONOUNS: Record<Person, string> = {
  '1sg': 'me',
  '2sg': 'te',
  '3sg': 'se',
  '1pl': 'nos',
  '2pl': 'os',
  '3pl': 'se',
};

export const CLITICS = ['me', 'te', 'se', 'nos', 'os', 'lo', 'la', 'los', 'las', 'le', 'les'];

// Spanish orders a cluster as se, second person, first person, third person.
const CLITIC_CLUSTER_PATTERN = /^(se)?(te|os)?(me|nos)?(l[oae]s?)?$/;
const MAX_CLITIC_CLUSTER_LENGTH = 8;

export interface EncliticSplit {
  verbForm: string;
  clitics: string[];
}

/** Attaches pronouns to an infinitive, gerund or imperative: busca + me + lo = búscamelo, sentad + os = sentaos. */
export function attachEnclitics(verbForm: string, clitics: string[]): string {
  const [firstClitic] = clitics;
  const dropsS = verbForm.endsWith('mos') && (firstClitic === 'nos' || firstClitic === 'se');
  const dropsD = verbForm.endsWith('d') && firstClitic === 'os' && verbForm !== 'id';
  const host = dropsS || dropsD ? verbForm.slice(0, -1) : verbForm;
  return spellWithStress(host + clitics.join(''), findStressedVowelIndex(verbForm));
}

/** Returns every way to read an unaccented word as a verb form plus enclitics. The caller verifies the verb forms. */
export function splitEnclitics(word: string): EncliticSplit[] {
  const splits: EncliticSplit[] = [];
  for (let index = Math.max(2, word.length - MAX_CLITIC_CLUSTER_LENGTH); index < word.length; index++) {
    const clitics = CLITIC_CLUSTER_PATTERN.exec(word.slice(index))?.slice(1).filter(Boolean);
    if (!clitics) continue;
    const host = word.slice(0, index);
    splits.push({ verbForm: host, clitics });
    if (host.endsWith('mo')) splits.push({ verbForm: `${host}s`, clitics });
    if (clitics[0] === 'os') splits.push({ verbForm: `${host}d`, clitics });
  }
  return splits;
}
