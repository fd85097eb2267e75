import type { UseQueryResult } from '@tanstack/react-query';

import type { WordSelection } from '../../context/WordLookupContext';
import { findMatchesInSentence, type PhraseMatch } from '../../database/content/lookup';
import { useContentQuery } from './useLocalQueries';

export function useWordMatchesQuery(selection: WordSelection | null): UseQueryResult<PhraseMatch[]> {
  const { text = '', startIndex = 0 } = selection ?? {};
  return useContentQuery(
    ['wordLookup', text, startIndex],
    content => findMatchesInSentence(content, text, startIndex),
    { enabled: selection !== null },
  );
}
