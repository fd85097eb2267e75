import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms';
import { EmptyState, EntryRow, ListCard, QueryView, SectionHeader } from '../../../../components/molecules';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useAppNavigation } from '../../../../navigation/types';
import { useRecentEntriesQuery } from '../hooks/useDictionary';

export function RecentSearches(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [, setRecentEntryIds] = useSetting('recentEntryIds');
  return (
    <QueryView query={useRecentEntriesQuery()}>
      {entries =>
        entries.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('dictionary.emptyTitle')}
            message={t('dictionary.emptyMessage')}
            action={{ label: t('vocabulary.browse'), onPress: () => navigation.navigate('Vocabulary') }}
          />
        ) : (
          <>
            <SectionHeader
              title={t('dictionary.recent')}
              action={
                <Button
                  variant="link"
                  isCompact
                  label={t('dictionary.clearRecent')}
                  onPress={() => setRecentEntryIds([])}
                />
              }
            />
            <ListCard>
              {entries.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryView>
  );
}
