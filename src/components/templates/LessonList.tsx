import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState, ListCardItem, QueryView, type QueryState } from '../molecules';
import { useScrollPadding } from './Screen';

interface LessonListProps<TLesson> {
  query: QueryState<unknown>;
  /** The query's lessons that pass the filters. */
  lessons: TLesson[];
  header?: ReactElement;
  renderRow: (lesson: TLesson) => ReactElement;
}

export function LessonList<TLesson extends { id: string }>({
  query,
  lessons,
  header,
  renderRow,
}: LessonListProps<TLesson>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      data={lessons}
      contentContainerStyle={useScrollPadding()}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <EmptyState icon="search" title={t('common.noResults')} message={t('common.changeFilters')} />}
        </QueryView>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === lessons.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
    />
  );
}
