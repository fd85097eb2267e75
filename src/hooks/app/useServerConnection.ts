import { focusManager, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { connectEventSocket } from '../../services/account/eventSocket';
import { sendPendingReports } from '../../services/content/sendPendingReports';
import { runInBackground } from '../../services/runInBackground';
import { AI_USAGE_QUERY_KEY } from '../ai/useAiUsage';
import { useIsOnline } from './useIsOnline';

const SYNC_DELAY_MS = 1500;
const REFRESH_DELAY_MS = 200;

/** While online, keeps the entitlement, the AI usage, the study log and the queued reports synchronized with the server. */
export function useServerConnection(): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    const { entitlements, packs, services, session, studyLog, synchronizer } = runtime;
    if (!isOnline) return packs.interruptDownloads();

    const refreshUsage = (): Promise<void> => queryClient.invalidateQueries({ queryKey: AI_USAGE_QUERY_KEY });
    const refreshEntitlement = (): void => runInBackground(entitlements.refreshEntitlement().then(refreshUsage));
    const syncEvents = (): void => runInBackground(synchronizer.syncEvents());
    const scheduleSync = debounce(syncEvents, SYNC_DELAY_MS);
    const scheduleRefresh = debounce(() => {
      refreshEntitlement();
      syncEvents();
      runInBackground(sendPendingReports(runtime));
    }, REFRESH_DELAY_MS);
    const eventHandlers = {
      ready: scheduleRefresh,
      usage_changed: refreshUsage,
      entitlement_changed: refreshEntitlement,
      sync_changed: scheduleSync,
    };

    scheduleRefresh();
    const retryTimer = setInterval(() => {
      if (synchronizer.status.getValue() === 'failed') syncEvents();
    }, millisecondsInMinute);
    const cleanUpFunctions = [
      connectEventSocket(services, session, type => void eventHandlers[type]()),
      services.subscriptions.subscribe(refreshEntitlement),
      session.credentials.subscribe(scheduleRefresh),
      focusManager.subscribe(isFocused => {
        if (isFocused) scheduleRefresh();
      }),
      studyLog.lastChangeOrigin.subscribe(() => {
        if (studyLog.lastChangeOrigin.getValue() === 'local') scheduleSync();
      }),
      scheduleSync.cancel,
      scheduleRefresh.cancel,
      () => clearInterval(retryTimer),
    ];
    return () => cleanUpFunctions.forEach(cleanUp => cleanUp());
  }, [runtime, queryClient, isOnline]);
}
