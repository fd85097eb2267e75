import { chunk } from 'es-toolkit';
import { join, type Sql } from 'sql-template-tag';
import type { SqlReader } from './types';

const MAX_LIST_PARAMETER_COUNT = 900;

/** Runs a query with an IN list of any length, within SQLite's limit of 999 parameters per statement. */
export async function queryInChunks<TRow>(
  database: SqlReader,
  values: string[],
  buildStatement: (valueList: Sql) => Sql,
): Promise<TRow[]> {
  const rowChunks = await Promise.all(
    chunk(values, MAX_LIST_PARAMETER_COUNT).map(valueChunk => database.query<TRow>(buildStatement(join(valueChunk)))),
  );
  return rowChunks.flat();
}
