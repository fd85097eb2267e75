import type { UseQueryResult } from '@tanstack/react-query';
import { getEntry } from '../../../../database/content/entries';
import type { Entry } from '../../../../domain/lexicon';
import { useContentQuery } from '../../../../hooks/data/useLocalQueries';

export function useEntryQuery(entryId: string): UseQueryResult<Entry> {
  return useContentQuery(['entry', entryId], content => getEntry(content, entryId));
}
