import type { Database, SqlValue } from 'sql.js';

/** Inserts rows whose keys are the column names, in the same order in every row. */
export function insertRows(database: Database, tableName: string, rows: Record<string, SqlValue>[]): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})`,
  );
  for (const row of rows) statement.run(Object.values(row));
  statement.free();
}
