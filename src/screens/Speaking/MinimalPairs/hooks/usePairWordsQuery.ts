import type { UseQueryResult } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';
import { findSpanishMatchesOfEach, type EntryMatch } from '../../../../database/content/lookup';
import { MINIMAL_PAIRS, type Difficulty } from '../../../../domain/pronunciation/difficulties';
import { useContentQuery } from '../../../../hooks/data/useLocalQueries';

export function usePairWordsQuery(difficulty: Difficulty): UseQueryResult<EntryMatch[][]> {
  return useContentQuery(['minimalPairs', difficulty], async content => {
    const matchesByWord = await findSpanishMatchesOfEach(content, MINIMAL_PAIRS[difficulty].flat());
    return chunk(matchesByWord, 2).map(pair => pair.flatMap(matches => matches.slice(0, 1)));
  });
}
