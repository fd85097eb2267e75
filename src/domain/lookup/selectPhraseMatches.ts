import { partition, uniqBy } from 'es-toolkit';
import type { Phrase } from './phrases';
import type { LookupEntry, LookupMatch } from './types';

/**
 * Orders the exact matches of the phrases around a tapped word, given longest phrase first. A longer phrase wins,
 * except that "no" alone is not part of a verb, and "la casa" is an article and a noun before it is "marries her".
 */
export function selectPhraseMatches<TMatch extends LookupMatch<LookupEntry> & Phrase>(matches: TMatch[]): TMatch[] {
  const exactMatches = matches.filter(match => match.isExact);
  const [ambiguousMatches, unambiguousMatches] = partition(
    exactMatches,
    match => match.entry.pos === 'verb' && /^(no|l[ao]s?) /.test(match.query),
  );
  return uniqBy(unambiguousMatches.length > 0 ? unambiguousMatches : ambiguousMatches, match => match.entry.id);
}
