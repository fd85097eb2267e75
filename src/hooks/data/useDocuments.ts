import type { UseQueryResult } from '@tanstack/react-query';
import { getDocument, listSummaries, type DocumentTable, type DocumentTypes } from '../../database/content/documents';
import { listCompletedLessonIds } from '../../database/user/progress';
import type { Level } from '../../domain/levels';
import { useContentQuery, useUserDataQuery } from './useLocalQueries';

export function useDocumentQuery<TTable extends DocumentTable>(
  table: TTable,
  id: string | undefined,
): UseQueryResult<DocumentTypes[TTable]['body']> {
  return useContentQuery([table, 'body', id], content => getDocument(content, table, id ?? ''), {
    enabled: id !== undefined,
  });
}

export function useSummariesQuery<TTable extends DocumentTable>(
  table: TTable,
  level?: Level,
): UseQueryResult<DocumentTypes[TTable]['summary'][]> {
  return useContentQuery([table, 'summaries', level], content => listSummaries(content, table, level));
}

export function useCompletedLessonIds(level: Level): ReadonlySet<string> {
  return (
    useUserDataQuery(['completedLessons', level], ({ userDatabase }) => listCompletedLessonIds(userDatabase, level))
      .data ?? new Set()
  );
}
