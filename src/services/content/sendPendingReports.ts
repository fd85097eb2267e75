import { deletePendingReport, listPendingReports } from '../../database/user/pendingReports';
import type { AppRuntime } from '../runtime';

export async function sendPendingReports({ api, userDatabase }: AppRuntime): Promise<void> {
  for (const report of await listPendingReports(userDatabase)) {
    await api.post('/reports', report);
    await deletePendingReport(userDatabase, report.id);
  }
}
