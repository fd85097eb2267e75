import type { UseMutationResult } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { useRuntime } from '../../context/RuntimeContext';
import { insertPendingReport, type ContentReport } from '../../database/user/pendingReports';
import { sendPendingReports } from '../../services/content/sendPendingReports';
import { runInBackground } from '../../services/runInBackground';
import { useAppMutation } from '../app/useAppMutation';

export type ReportDraft = Pick<ContentReport, 'content_id' | 'category' | 'comment'>;

/** Succeeds once the report is queued on the phone. It is sent whenever the server can be reached. */
export function useSubmitReport(): UseMutationResult<void, Error, ReportDraft> {
  const runtime = useRuntime();
  return useAppMutation({
    mutationFn: async draft => {
      await insertPendingReport(runtime.userDatabase, {
        ...draft,
        id: uuid.v4(),
        content_version: runtime.contentDatabase.contentVersion,
      });
      runInBackground(sendPendingReports(runtime));
    },
  });
}
