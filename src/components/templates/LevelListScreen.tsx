import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Level } from '../../domain/levels';
import { PAGE_MARGIN } from '../../theme';
import { Column, IconButton } from '../atoms';
import { SearchField } from '../molecules';
import { LevelGate, LevelTabs } from '../organisms';
import { Screen } from './Screen';

interface LevelListScreenProps {
  title: string;
  level: Level;
  onLevelChange: (level: Level) => void;
  searchLabel: string;
  onSearch: (searchText: string) => void;
  filters: ReactNode;
  /** A list that scrolls by itself. */
  children: ReactNode;
}

/** A level's list of words or lessons, under level tabs, a search field and filters. */
export function LevelListScreen({
  title,
  level,
  onLevelChange,
  searchLabel,
  onSearch,
  filters,
  children,
}: LevelListScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onSearch('');
  }

  return (
    <Screen
      title={title}
      scrolls={false}
      headerAction={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'common.closeSearch' : 'common.search')}
          onPress={toggleSearch}
        />
      }
    >
      <Column gap="sm" style={styles.controls}>
        <LevelTabs level={level} onChange={onLevelChange} />
        {isSearching && <SearchField autoFocus label={searchLabel} onSearch={onSearch} />}
        <Column>{filters}</Column>
      </Column>
      <LevelGate level={level}>{children}</LevelGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: PAGE_MARGIN } });
