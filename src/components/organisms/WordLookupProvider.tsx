import { useState, type ReactElement, type ReactNode } from 'react';
import { WordLookupContext, type WordSelection } from '../../context/WordLookupContext';
import { findMatchesInSentence } from '../../database/content/lookup';
import { useContentQuery } from '../../hooks/data/useLocalQueries';

export function WordLookupProvider({ children }: { children: ReactNode }): ReactElement {
  const [selection, selectWord] = useState<WordSelection | null>(null);
  const { text = '', startIndex = 0 } = selection ?? {};
  const { data: matches } = useContentQuery(
    ['wordLookup', text, startIndex],
    content => findMatchesInSentence(content, text, startIndex),
    { enabled: selection !== null },
  );
  return <WordLookupContext value={{ selection, matches, selectWord }}>{children}</WordLookupContext>;
}
