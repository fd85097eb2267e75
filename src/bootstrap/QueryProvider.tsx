import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { USER_DATA_QUERY_KEY } from '../hooks/data/useLocalQueries';

function createQueryClient(): QueryClient {
  // A mutation that cannot reach the server must fail now, not run later when the learner has moved on.
  return new QueryClient({ defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: 'always' } } });
}

/** Tells React Query about connectivity, the foreground state and changes to the study log. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { services, studyLog } = useRuntime();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => services.networkStatus.subscribe(isOnline => onlineManager.setOnline(isOnline)), [services]);

  useEffect(
    () =>
      studyLog.lastChangeOrigin.subscribe(() => {
        const filter = { queryKey: USER_DATA_QUERY_KEY };
        // Unlike invalidation, a reset does not show the deleted data while the database is read again.
        if (studyLog.lastChangeOrigin.getValue() === 'deletion') void queryClient.resetQueries(filter);
        else void queryClient.invalidateQueries(filter);
      }),
    [studyLog, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
