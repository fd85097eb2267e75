import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../content/builder/database/wrapSqlJsDatabase';
import { DATABASE_PATH } from '../content/builder/paths';
import { getDocument, type DocumentTable } from '../src/database/content/documents';
import { findSpanishMatches } from '../src/database/content/lookup';
import type { ContentSource, SqlDatabase } from '../src/database/types';

/** Opens a copy of bytes, or an empty database, in memory. */
export async function openMemoryDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database(bytes && new Uint8Array(bytes)));
}

/** The built content, opened once per test file. Closing it does nothing. */
export const openBuiltContent = once(async (): Promise<SqlDatabase> => ({
  ...(await openMemoryDatabase(readFileSync(DATABASE_PATH))),
  close: () => Promise.resolve(),
}));

export async function getContent(language: ContentSource['language'] = 'zh-Hant'): Promise<ContentSource> {
  return { database: await openBuiltContent(), language };
}

export async function readDocument<TTable extends DocumentTable>(table: TTable, id: string) {
  return getDocument(await getContent(), table, id);
}

export async function findEntry(word: string) {
  return (await findSpanishMatches(await getContent('en'), word))[0]!.entry;
}

export const EXAM_IDS = ['a1', 'a2', 'b1', 'b2'].flatMap(level => [1, 2, 3].map(number => `${level}-exam-${number}`));
