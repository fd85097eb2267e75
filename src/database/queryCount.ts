import sql, { type Sql } from 'sql-template-tag';
import type { SqlReader } from './types';

export async function queryCount(database: SqlReader, fromClause: Sql): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(sql`SELECT COUNT(*) AS rowCount ${fromClause}`);
  return row?.rowCount ?? 0;
}
