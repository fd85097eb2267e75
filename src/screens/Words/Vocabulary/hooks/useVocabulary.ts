import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  countVocabularyByTopic,
  listVocabularyPage,
  VOCABULARY_PAGE_SIZE,
  type CountsByTopic,
  type VocabularyEntry,
  type VocabularyFilter,
} from '../../../../database/content/vocabulary';
import { countLearnedWordsByTopic } from '../../../../database/user/wordBook';
import type { Level } from '../../../../domain/levels';
import {
  LOCAL_QUERY_OPTIONS,
  useContentQuery,
  useLocalSources,
  useUserDataQuery,
} from '../../../../hooks/data/useLocalQueries';

/** Loads page by page, so that a large level opens as fast as a small one. */
export function useVocabularyQuery(filter: VocabularyFilter): UseInfiniteQueryResult<VocabularyEntry[]> {
  const { content } = useLocalSources();
  return useInfiniteQuery({
    queryKey: ['content', content.language, 'vocabulary', filter],
    queryFn: ({ pageParam }) => listVocabularyPage(content, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: lastPage => lastPage[VOCABULARY_PAGE_SIZE - 1]?.listPosition,
    select: data => data.pages.flat(),
    ...LOCAL_QUERY_OPTIONS,
  });
}

export function useWordCountsByTopic(filter: VocabularyFilter): CountsByTopic {
  return useContentQuery(['vocabularyCounts', filter], content => countVocabularyByTopic(content, filter)).data ?? {};
}

export function useLearnedCountsByTopic(level: Level): CountsByTopic {
  return (
    useUserDataQuery(['learnedCounts', level], ({ userDatabase }) => countLearnedWordsByTopic(userDatabase, level))
      .data ?? {}
  );
}
