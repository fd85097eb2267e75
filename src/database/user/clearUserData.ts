import sql, { raw } from 'sql-template-tag';
import type { SqlDatabase } from '../types';

export async function clearUserData(database: SqlDatabase): Promise<void> {
  const tables = await database.query<{ name: string }>(sql`
    SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('applied_migration', 'android_metadata')`);
  await database.executeBatch(tables.map(table => sql`DELETE FROM ${raw(table.name)}`));
}
