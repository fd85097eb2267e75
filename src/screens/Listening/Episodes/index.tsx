import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, Column, IconTile } from '../../../components/atoms';
import { ListCardItem, ListRow, OfflineBanner, QueryPlaceholder } from '../../../components/molecules';
import { Screen, useScrollPadding } from '../../../components/templates';
import { formatClockTime } from '../../../i18n/formatters';
import { useFormatDate } from '../../../i18n/useFormatDate';
import type { ScreenProps } from '../../../navigation/types';
import { PAGE_MARGIN } from '../../../theme';
import { useEpisodesQuery } from '../useNewsQueries';

export function EpisodesScreen({ route, navigation }: ScreenProps<'Episodes'>): ReactElement {
  const { program } = route.params;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const episodesQuery = useEpisodesQuery(program.id);
  const episodes = episodesQuery.data ?? [];
  const loadNextPage = (): void => void episodesQuery.fetchNextPage({ cancelRefetch: false });

  return (
    <Screen title={program.title} scrolls={false}>
      <Column style={styles.banner}>
        <OfflineBanner feature="news" />
      </Column>
      <FlatList
        data={episodes}
        contentContainerStyle={useScrollPadding()}
        onEndReached={episodesQuery.isSuccess ? loadNextPage : undefined}
        ListEmptyComponent={<QueryPlaceholder query={episodesQuery} skeleton="list" />}
        ListFooterComponent={
          episodesQuery.hasNextPage ? (
            <Button
              variant="plain"
              label={t('news.loadMore')}
              isLoading={episodesQuery.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        renderItem={({ item: episode, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === episodes.length - 1}>
            <ListRow
              leading={<IconTile icon="play" tone="purple" />}
              title={episode.title}
              subtitle={
                formatDate(Date.parse(episode.published_at), 'date') +
                (episode.duration_seconds > 0 ? ` · ${formatClockTime(episode.duration_seconds)}` : '')
              }
              onPress={() => navigation.navigate('NewsPlayer', { programTitle: program.title, episode })}
            />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: PAGE_MARGIN } });
