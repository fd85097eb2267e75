import sql, { raw } from 'sql-template-tag';
import type { SqlDatabase } from '../types';
import { MIGRATIONS } from './migrations';

/** Applies each pending migration in its own transaction, so that a failure leaves the previous version intact. */
export async function migrateUserDatabase(database: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  await database.executeBatch([sql`CREATE TABLE IF NOT EXISTS applied_migration (version INTEGER PRIMARY KEY)`]);
  const appliedMigrations = await database.query(sql`SELECT version FROM applied_migration`);
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedMigrations.length) continue;
    await database.executeBatch([
      ...statements.map(statement => raw(statement)),
      sql`INSERT INTO applied_migration (version) VALUES (${index + 1})`,
    ]);
  }
}
