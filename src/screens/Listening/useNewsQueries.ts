import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiSchemas } from '../../api/types';
import { useRuntime } from '../../context/RuntimeContext';

export function useProgramsQuery(): UseQueryResult<ApiSchemas['ProgramResponse'][]> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['news', 'programs'], queryFn: () => api.get('/news/programs') });
}

export function useEpisodesQuery(programId: string): UseInfiniteQueryResult<ApiSchemas['EpisodeResponse'][]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['news', 'episodes', programId],
    queryFn: ({ pageParam }) =>
      api.get('/news/programs/{program_id}/episodes', {
        path: { program_id: programId },
        query: { offset: pageParam },
      }),
    initialPageParam: 0,
    getNextPageParam: lastPage => lastPage.next_offset,
    select: data => data.pages.flatMap(page => page.episodes),
  });
}
