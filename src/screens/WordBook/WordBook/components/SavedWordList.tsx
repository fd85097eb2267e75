import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Column, IconButton } from '../../../../components/atoms';
import { ChipGroup, EmptyState, EntryRow, ListCardItem, SearchField } from '../../../../components/molecules';
import { useTabScrollPadding } from '../../../../components/templates';
import type { EntrySummary } from '../../../../domain/lexicon';
import {
  selectSavedWords,
  WORD_BOOK_ORDERS,
  type SavedWord,
  type WordBookOrder,
} from '../../../../domain/study/savedWords';
import { countDaysBetween, getStudyDay, getStudyDayEnd } from '../../../../domain/studyDay';
import { useToday } from '../../../../hooks/app/useToday';
import { SPACING } from '../../../../theme';
import { useDeleteWord } from '../hooks/useWordBook';
import { ReviewCard } from './ReviewCard';

export function SavedWordList({ words }: { words: SavedWord<EntrySummary>[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const deleteWord = useDeleteWord();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState<WordBookOrder>('newest');
  const shownWords = useMemo(() => selectSavedWords(words, searchText, order), [words, searchText, order]);
  const dayEnd = getStudyDayEnd(today);

  const header = (
    <Column gap="sm" style={styles.header}>
      <ReviewCard dueCardCount={words.filter(word => word.dueAt < dayEnd).length} wordCount={words.length} />
      <SearchField label={t('wordBook.search')} onSearch={setSearchText} />
      <ChipGroup
        options={WORD_BOOK_ORDERS.map(value => ({ value, label: t(`wordBook.orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
    </Column>
  );

  return (
    <FlatList
      data={shownWords}
      contentContainerStyle={useTabScrollPadding()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('common.noResults')} message={t('common.changeFilters')} />
      }
      renderItem={({ item: { entry, dueAt }, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === shownWords.length - 1}>
          <EntryRow
            entry={entry}
            detail={
              <AppText variant="caption" color={dueAt < dayEnd ? 'lime' : 'neutral'}>
                {dueAt < dayEnd
                  ? t('common.today')
                  : t('wordBook.dueInDays', { count: countDaysBetween(today, getStudyDay(dueAt)) })}
              </AppText>
            }
            action={
              <IconButton
                icon="trash"
                label={t('wordBook.deleteWord', { word: entry.lemma })}
                onPress={() => deleteWord(entry)}
              />
            }
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
