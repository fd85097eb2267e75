import { useState, type ReactElement, type ReactNode } from 'react';

import { WordLookupContext, type WordSelection } from '../../context/WordLookupContext';
import { useWordMatchesQuery } from '../../hooks/data/useWordMatchesQuery';

export function WordLookupProvider({ children }: { children: ReactNode }): ReactElement {
  const [selection, selectWord] = useState<WordSelection | null>(null);
  const matches = useWordMatchesQuery(selection).data;
  return <WordLookupContext value={{ selection, matches, selectWord }}>{children}</WordLookupContext>;
}
