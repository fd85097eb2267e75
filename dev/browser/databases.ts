import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import contentUrl from '../../assets/content/content.db?url';
import { wrapSqlJsDatabase } from '../../content/builder/database/wrapSqlJsDatabase';
import type { SqlDatabase } from '../../src/database/types';
import type { DatabaseProvider } from '../../src/services/interfaces/storage';
import { readBlob, type BlobStore } from '../standIns/blobFileSystem';

const USER_DATABASE_PATH = 'databases/user.db';

async function loadDatabase(source: Blob | Response | undefined): Promise<initSqlJs.Database> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  return new Database(source && new Uint8Array(await source.arrayBuffer()));
}

export function createBrowserDatabases(store: BlobStore): DatabaseProvider {
  return {
    openBundledContent: async () => wrapSqlJsDatabase(await loadDatabase(await fetch(contentUrl))),
    openContentFile: async path => wrapSqlJsDatabase(await loadDatabase(await readBlob(store, path))),
    openUserDatabase: async (): Promise<SqlDatabase> => {
      const database = await loadDatabase(await store.get(USER_DATABASE_PATH));
      const connection = wrapSqlJsDatabase(database);
      return {
        ...connection,
        executeBatch: async statements => {
          await connection.executeBatch(statements);
          await store.set(USER_DATABASE_PATH, new Blob([database.export().slice()]));
        },
      };
    },
  };
}
