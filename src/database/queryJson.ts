import type { Sql } from 'sql-template-tag';
import type { SqlReader } from './types';

/** Runs a statement that selects one column named json, and parses each value. */
export async function queryJson<TValue>(database: SqlReader, statement: Sql): Promise<TValue[]> {
  const rows = await database.query<{ json: string }>(statement);
  return rows.map(row => JSON.parse(row.json) as TValue);
}
