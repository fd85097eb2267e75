import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/molecules';
import { TabScreen } from '../../../components/templates';
import { RecentSearches } from './components/RecentSearches';
import { SearchResults } from './components/SearchResults';

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <TabScreen
      title={t('activities.dictionary')}
      pinnedContent={<SearchField label={t('dictionary.search')} onSearch={setSearchText} />}
    >
      {searchText === '' ? <RecentSearches /> : <SearchResults searchText={searchText} />}
    </TabScreen>
  );
}
