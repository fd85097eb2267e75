import sql from 'sql-template-tag';
import type { SqlDatabase } from '../types';

export const CONTENT_SCHEMA_VERSION = 1;

/** Returns the content version. Throws if database is damaged or has another schema version. */
export async function readContentVersion(database: SqlDatabase): Promise<number> {
  const [metadata] = await database.query<{ schemaVersion: number; contentVersion: number }>(
    sql`SELECT schema_version AS schemaVersion, content_version AS contentVersion FROM metadata`,
  );
  if (metadata?.schemaVersion !== CONTENT_SCHEMA_VERSION) {
    throw new Error(`schema_version must be ${CONTENT_SCHEMA_VERSION}; found ${String(metadata?.schemaVersion)}`);
  }
  return metadata.contentVersion;
}
