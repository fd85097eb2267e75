import type { UseQueryResult } from '@tanstack/react-query';
import { getEntry, listEntries } from '../../../../database/content/entries';
import { listEntryIdsByFrequency } from '../../../../database/content/vocabulary';
import type { Entry } from '../../../../domain/lexicon';
import { useContentQuery } from '../../../../hooks/data/useLocalQueries';
import type { RootStackParamList } from '../../../../navigation/types';

const LEVEL_VERB_COUNT = 120;

/** One verb, or the most frequent verbs of a level. */
export function useDrillVerbsQuery(scope: RootStackParamList['ConjugationDrill']): UseQueryResult<Entry[]> {
  return useContentQuery(['drillVerbs', scope], async content => {
    if ('entryId' in scope) return [await getEntry(content, scope.entryId)];
    const verbs = await listEntryIdsByFrequency(content, { level: scope.level, pos: 'verb' });
    return listEntries(
      content,
      verbs.slice(0, LEVEL_VERB_COUNT).map(verb => verb.id),
    );
  });
}
