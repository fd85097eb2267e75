import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../../i18n/formatters';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

export type QueryState<TData> = Pick<UseQueryResult<TData>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      title={t('errors.title')}
      message={formatError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({
  query,
  skeleton,
}: {
  query: QueryState<unknown>;
  skeleton: SkeletonShape;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) return <EmptyState icon="offline" title={t('offline.title')} message={t('offline.message')} />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <Skeleton shape={skeleton} />;
}

interface QueryViewProps<TData> {
  query: QueryState<TData>;
  skeleton?: SkeletonShape;
  children: (data: TData) => ReactNode;
}

export function QueryView<TData>({ query, skeleton = 'list', children }: QueryViewProps<TData>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : children(query.data);
}
