import sql from 'sql-template-tag';
import type { ApiSchemas } from '../../api/types';
import { queryJson } from '../queryJson';
import type { SqlDatabase } from '../types';

export type ContentReport = ApiSchemas['ReportRequest'];

export function insertPendingReport(database: SqlDatabase, report: ContentReport): Promise<void> {
  return database.executeBatch([
    sql`INSERT INTO pending_report (id, json) VALUES (${report.id}, ${JSON.stringify(report)})`,
  ]);
}

export function listPendingReports(database: SqlDatabase): Promise<ContentReport[]> {
  return queryJson(database, sql`SELECT json FROM pending_report`);
}

export function deletePendingReport(database: SqlDatabase, reportId: string): Promise<void> {
  return database.executeBatch([sql`DELETE FROM pending_report WHERE id = ${reportId}`]);
}
