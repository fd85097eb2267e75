import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { ContentSource, LocalSources } from '../../database/types';
import { useUiLanguage } from '../../i18n/useUiLanguage';

export const USER_DATA_QUERY_KEY = ['userData'];

/** The default networkMode would pause these queries offline. Their data changes only through the app itself. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  structuralSharing: false,
} as const;

type ExtraOptions<TData> = Pick<UseQueryOptions<TData>, 'enabled' | 'placeholderData'>;

export function useLocalSources(): LocalSources {
  const { contentDatabase, userDatabase } = useRuntime();
  return { content: { database: contentDatabase, language: useUiLanguage() }, userDatabase };
}

export function useContentQuery<TData>(
  key: QueryKey,
  read: (content: ContentSource) => Promise<TData>,
  options?: ExtraOptions<TData>,
): UseQueryResult<TData> {
  const { content } = useLocalSources();
  return useQuery({
    queryKey: ['content', content.language, ...key],
    queryFn: () => read(content),
    ...LOCAL_QUERY_OPTIONS,
    ...options,
  });
}

/** Reads again after every change to the user's data. A hidden screen waits until it is shown. */
export function useUserDataQuery<TData>(
  key: QueryKey,
  read: (sources: LocalSources) => Promise<TData>,
): UseQueryResult<TData> {
  const sources = useLocalSources();
  return useQuery({
    queryKey: [...USER_DATA_QUERY_KEY, sources.content.language, ...key],
    queryFn: () => read(sources),
    subscribed: useIsFocused(),
    ...LOCAL_QUERY_OPTIONS,
    // A hidden screen is not a subscriber, and must still have its data when the learner returns to it.
    gcTime: Infinity,
  });
}

/** Reads once per mounted component, for a session whose items must not change while it stores its answers. */
export function useSnapshotQuery<TData>(
  key: QueryKey,
  read: (sources: LocalSources) => Promise<TData>,
): UseQueryResult<TData> {
  const sources = useLocalSources();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => read(sources),
    ...LOCAL_QUERY_OPTIONS,
    gcTime: 0,
  });
}
