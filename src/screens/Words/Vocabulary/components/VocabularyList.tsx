import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/atoms';
import { EmptyState, EntryRow, ListCardItem, QueryView, SectionHeader } from '../../../../components/molecules';
import { PlayWordButton } from '../../../../components/organisms';
import { useScrollPadding } from '../../../../components/templates';
import type { VocabularyFilter } from '../../../../database/content/vocabulary';
import type { Level } from '../../../../domain/levels';
import type { Topic } from '../../../../domain/lexicon';
import { NEW_WORD_BATCH_SIZE } from '../../../../domain/plan/types';
import { useSavedEntryIds } from '../../../../hooks/data/useSaveEntry';
import { useAppNavigation } from '../../../../navigation/types';
import { SPACING } from '../../../../theme';
import { useLearnedCountsByTopic, useVocabularyQuery, useWordCountsByTopic } from '../hooks/useVocabulary';

function TopicHeader({ level, topic }: { level: Level; topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const totalCount = useWordCountsByTopic({ level })[topic] ?? 0;
  const learnedCount = useLearnedCountsByTopic(level)[topic] ?? 0;
  const wordCount = Math.min(NEW_WORD_BATCH_SIZE, totalCount - learnedCount);
  return (
    <View style={styles.topicHeader}>
      <SectionHeader
        title={t(`topics.${topic}`)}
        subtitle={t('vocabulary.learnedCount', { done: learnedCount, total: totalCount })}
        action={
          wordCount > 0 && (
            <Button
              isCompact
              icon="play"
              label={t('vocabulary.learn', { count: wordCount })}
              onPress={() => navigation.navigate('NewWords', { level, topic, wordCount })}
            />
          )
        }
      />
    </View>
  );
}

export function VocabularyList({ filter }: { filter: VocabularyFilter }): ReactElement {
  const { t } = useTranslation();
  const savedEntryIds = useSavedEntryIds();
  const vocabularyQuery = useVocabularyQuery(filter);
  const entries = vocabularyQuery.data ?? [];
  return (
    <FlatList
      key={JSON.stringify(filter)}
      data={entries}
      contentContainerStyle={useScrollPadding()}
      keyboardShouldPersistTaps="handled"
      windowSize={9}
      onEndReached={() => void vocabularyQuery.fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={
        <QueryView query={vocabularyQuery}>
          {() => <EmptyState icon="search" title={t('common.noResults')} message={t('common.changeFilters')} />}
        </QueryView>
      }
      renderItem={({ item: entry, index }) => {
        const startsTopic = entries[index - 1]?.topic !== entry.topic;
        return (
          <>
            {startsTopic && <TopicHeader level={filter.level} topic={entry.topic} />}
            <ListCardItem isFirst={startsTopic} isLast={entries[index + 1]?.topic !== entry.topic}>
              <EntryRow entry={entry} isSaved={savedEntryIds.has(entry.id)} action={<PlayWordButton entry={entry} />} />
            </ListCardItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ topicHeader: { paddingVertical: SPACING.md } });
