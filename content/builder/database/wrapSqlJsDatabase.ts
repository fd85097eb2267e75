import type { Sql } from 'sql-template-tag';
import type { Database, SqlValue } from 'sql.js';
import type { SqlDatabase } from '../../../src/database/types';

function readRows(database: Database, { sql, values }: Sql): unknown[] {
  const statement = database.prepare(sql, values as SqlValue[]);
  try {
    const rows: unknown[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function runInTransaction(database: Database, statements: Sql[]): void {
  database.run('BEGIN');
  try {
    for (const { sql, values } of statements) database.run(sql, values as SqlValue[]);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** Adapts sql.js to the app's database interface, for the content tools, the tests and the browser preview. */
export function wrapSqlJsDatabase(database: Database): SqlDatabase {
  return {
    query: async <TRow>(statement: Sql) => readRows(database, statement) as TRow[],
    executeBatch: async statements => runInTransaction(database, statements),
    close: async () => database.close(),
  };
}
