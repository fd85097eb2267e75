import type { PartOfSpeech } from '../lexicon';
import { createSearchKey } from '../spanish/text';
import { LEMMA_TAG, type Candidate } from './types';

const MIN_STEM_LENGTH = 2;

/** Returns the search keys that a suffixed stem can come from: riqu → rico, amabil → amable, lapic → lapiz. */
function listBaseKeys(stem: string, finalVowel: string): string[] {
  const respelledStem = stem.replace(/c$/, 'z').replace(/qu$/, 'c').replace(/gu$/, 'g').replace(/bil$/, 'bl');
  const stems = [...new Set([respelledStem, stem])];
  return stems.flatMap(baseStem => [baseStem + finalVowel, `${baseStem}e`, baseStem]);
}

function createSuffixCandidates(
  spelling: string,
  baseKeys: string[],
  tag: string,
  allowedPos: PartOfSpeech[],
): Candidate[] {
  return baseKeys.map(searchKey => ({
    searchKey,
    isDerived: true,
    analyze: indexedForm => {
      const isBaseForm = indexedForm.tag === LEMMA_TAG || indexedForm.tag === 'f';
      const hasSameEnye = indexedForm.form.includes('ñ') === spelling.includes('ñ');
      return isBaseForm && hasSameEnye && allowedPos.includes(indexedForm.entry.pos) ? { spelling, tag } : null;
    },
  }));
}

function createAdverbCandidates(searchKey: string): Candidate[] {
  if (!searchKey.endsWith('mente')) return [];
  return [
    {
      searchKey: searchKey.slice(0, -'mente'.length),
      isDerived: true,
      analyze: ({ form, tag, entry }) => {
        const isFeminineAdjective = entry.pos === 'adj' && (tag === 'f' || (tag === LEMMA_TAG && !form.endsWith('o')));
        return isFeminineAdjective || tag === 'part.f' ? { spelling: `${form}mente`, tag: 'adverb' } : null;
      },
    },
  ];
}

function createSuperlativeCandidates(query: string, searchKey: string): Candidate[] {
  const [, stem] = /^(.+)isim[oa]s?$/.exec(searchKey) ?? [];
  if (stem === undefined) return [];
  const baseKeys = [...listBaseKeys(stem, 'o'), `${stem}io`, stem.replace(/([nr])c$/, '$1')];
  return createSuffixCandidates(query.replace(/isim([oa]s?)$/, 'ísim$1'), baseKeys, 'superlative', ['adj', 'adv']);
}

function createDiminutiveCandidates(query: string, searchKey: string): Candidate[] {
  const [, stem, finalVowel] = /^(.+)(?:it|ill)([oa])s?$/.exec(searchKey) ?? [];
  if (stem === undefined || finalVowel === undefined) return [];
  // The suffix can be preceded by -c- (cafecito) or -ec- (florecita).
  const baseKeys = [...new Set([stem, stem.replace(/c$/, ''), stem.replace(/ec$/, '')])]
    .filter(baseStem => baseStem.length >= MIN_STEM_LENGTH)
    .flatMap(baseStem => listBaseKeys(baseStem, finalVowel));
  return createSuffixCandidates(query, baseKeys, 'diminutive', ['noun', 'adj', 'adv']);
}

/** Candidates for regular -mente adverbs, -ísimo superlatives and diminutives. */
export function createDerivedCandidates(query: string): Candidate[] {
  const searchKey = createSearchKey(query);
  return [
    ...createAdverbCandidates(searchKey),
    ...createSuperlativeCandidates(query, searchKey),
    ...createDiminutiveCandidates(query, searchKey),
  ];
}
