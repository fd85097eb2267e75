import type { Sql } from 'sql-template-tag';
import type { UiLanguage } from '../domain/languages';

/**
 * A SQLite connection. Statements must run on SQLite 3.9 with at most 999 parameters. Android binds each parameter
 * of a SELECT as text and null as '', so compare a parameter only with a typed column, and never bind null there.
 */
export interface SqlReader {
  query: <TRow>(statement: Sql) => Promise<TRow[]>;
}

export interface SqlDatabase extends SqlReader {
  /** Runs statements in one transaction, which is rolled back if any of them fails. */
  executeBatch: (statements: Sql[]) => Promise<void>;
  close: () => Promise<void>;
}

/** The content database with the language to read it in. */
export interface ContentSource {
  database: SqlReader;
  language: UiLanguage;
}

export interface LocalSources {
  content: ContentSource;
  userDatabase: SqlDatabase;
}
