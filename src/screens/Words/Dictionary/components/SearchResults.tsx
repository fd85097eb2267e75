import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EntryRow, ListCard, Notice, QueryView, SectionHeader } from '../../../../components/molecules';
import type { EntrySummary } from '../../../../domain/lexicon';
import { MAX_QUERY_LENGTH } from '../../../../domain/lookup/types';
import { formatLengthError } from '../../../../i18n/formatters';
import { useAddRecentEntry, useDictionarySearchQuery } from '../hooks/useDictionary';
import { MatchCard } from './MatchCard';

function EntrySection({ title, entries }: { title: string; entries: EntrySummary[] }): ReactElement | null {
  const addRecentEntry = useAddRecentEntry();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {entries.map(entry => (
          <EntryRow key={entry.id} entry={entry} onOpen={() => addRecentEntry(entry.id)} />
        ))}
      </ListCard>
    </>
  );
}

export function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const searchQuery = useDictionarySearchQuery(searchText);
  const notFoundProps = {
    icon: 'search',
    title: t('dictionary.notFound'),
    message: formatLengthError(t, searchText, MAX_QUERY_LENGTH) ?? t('dictionary.notFoundHint'),
  } as const;
  return (
    <QueryView query={searchQuery}>
      {({ matches, completions, meaningMatches, suggestions }) => (
        <>
          {matches.length + completions.length + meaningMatches.length === 0 &&
            (suggestions.length > 0 ? <Notice {...notFoundProps} /> : <EmptyState {...notFoundProps} />)}
          {matches.map(match => (
            <MatchCard key={match.entry.id} match={match} />
          ))}
          <EntrySection title={t('dictionary.meaningMatches')} entries={meaningMatches} />
          <EntrySection title={t('dictionary.completions')} entries={completions} />
          <EntrySection title={t('dictionary.suggestions')} entries={suggestions} />
        </>
      )}
    </QueryView>
  );
}
