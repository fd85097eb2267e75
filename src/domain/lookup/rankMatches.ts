import { parseVerbLemma } from '../spanish/conjugation/verbLemma';
import { createSearchKey, removeAccents } from '../spanish/text';
import {
  LEMMA_TAG,
  type Analysis,
  type Candidate,
  type IndexedForm,
  type LookupEntry,
  type LookupMatch,
} from './types';

/** Match tiers in display order. */
const TIER = { exactLemma: 0, exactForm: 1, missingAccent: 2, missingEnye: 3 };

interface RankedAnalysis<TEntry extends LookupEntry> extends Analysis {
  entry: TEntry;
  tier: number;
  isDerived: boolean;
}

function getTier(query: string, { spelling, tag }: Analysis): number | null {
  if (spelling === query) return tag === LEMMA_TAG ? TIER.exactLemma : TIER.exactForm;
  if (removeAccents(spelling) === removeAccents(query)) return TIER.missingAccent;
  // A typed n can stand for ñ, but a typed ñ never stands for n.
  return createSearchKey(spelling) === createSearchKey(query) && !query.includes('ñ') ? TIER.missingEnye : null;
}

/** Returns 1 for "voy" as irse and for "me voy" as ir, so that the other verb ranks first. */
function getPronounPenalty({ entry, isReflexive = false }: RankedAnalysis<LookupEntry>): number {
  return entry.pos === 'verb' && parseVerbLemma(entry.lemma).isPronominal !== isReflexive ? 1 : 0;
}

function groupByEntry<TEntry extends LookupEntry>(sortedAnalyses: RankedAnalysis<TEntry>[]): LookupMatch<TEntry>[] {
  const bestAnalyses = sortedAnalyses.filter(
    (analysis, index) => sortedAnalyses.findIndex(other => other.entry.id === analysis.entry.id) === index,
  );
  return bestAnalyses.map(({ entry, spelling, tier }) => {
    const tags = sortedAnalyses
      .filter(analysis => analysis.entry.id === entry.id && analysis.spelling === spelling)
      .map(analysis => analysis.tag);
    return {
      entry,
      form: spelling,
      tags: tags.includes(LEMMA_TAG) ? [] : [...new Set(tags)],
      isExact: tier <= TIER.exactForm,
    };
  });
}

/** Tests each candidate against the rows under its search key and returns one match per entry, in display order. */
export function rankMatches<TEntry extends LookupEntry>(
  query: string,
  candidates: Candidate[],
  formsBySearchKey: ReadonlyMap<string, IndexedForm<TEntry>[]>,
): LookupMatch<TEntry>[] {
  const analyses: RankedAnalysis<TEntry>[] = [];
  for (const { searchKey, analyze, isDerived = false } of candidates) {
    for (const indexedForm of formsBySearchKey.get(searchKey) ?? []) {
      const analysis = analyze(indexedForm);
      const tier = analysis && getTier(query, analysis);
      if (analysis && tier !== null) analyses.push({ ...analysis, entry: indexedForm.entry, tier, isDerived });
    }
  }
  const hasExactListedForm = analyses.some(analysis => !analysis.isDerived && analysis.tier <= TIER.exactForm);
  return groupByEntry(
    analyses
      .filter(analysis => !(analysis.isDerived && hasExactListedForm))
      .sort(
        (left, right) =>
          left.tier - right.tier ||
          getPronounPenalty(left) - getPronounPenalty(right) ||
          left.entry.frequencyRank - right.entry.frequencyRank,
      ),
  );
}
