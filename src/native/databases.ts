import { copyFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import type { Sql } from 'sql-template-tag';
import bundledContent from '../../assets/content/manifest.json';
import type { SqlDatabase } from '../database/types';
import { BUNDLED_COPY_DIRECTORY } from '../services/content/contentDatabase';
import { deleteFiles } from '../services/downloads/deleteFiles';
import type { DatabaseProvider } from '../services/interfaces/storage';
import { TaskQueue } from '../services/taskQueue';
import { fileSystem, getAbsolutePath, ROOT_DIRECTORY_NAME } from './fileSystem';

const BUNDLED_FILE_NAME = 'content.db';

/**
 * The callback API, which the published types do not describe. The promise API resolves even if an open fails, and
 * transaction() commits after an exception, so neither is used.
 */
interface NativeConnection {
  executeSql: (
    sql: string,
    values: unknown[],
    onSuccess: (result: SQLite.ResultSet) => void,
    onError: ErrorCallback,
  ) => void;
  sqlBatch: (statements: [string, unknown[]][], onSuccess: () => void, onError: ErrorCallback) => void;
  close: (onSuccess: () => void, onError: ErrorCallback) => void;
}
type ErrorCallback = (error: { message: string } | string) => void;

function callNative<TResult = void>(
  call: (onSuccess: (result: TResult) => void, onError: ErrorCallback) => void,
): Promise<TResult> {
  return new Promise((resolve, reject) =>
    call(resolve, error => reject(new Error(typeof error === 'string' ? error : error.message))),
  );
}

function wrapConnection(connection: NativeConnection): SqlDatabase {
  // The library refuses to close a connection while one of its statements is running.
  const queue = new TaskQueue();
  const enqueueCall: typeof callNative = call => queue.enqueueTask(() => callNative(call));
  return {
    query: async <TRow>({ sql, values }: Sql) => {
      const result = await enqueueCall<SQLite.ResultSet>((onSuccess, onError) =>
        connection.executeSql(sql, values, onSuccess, onError),
      );
      return result.rows.raw() as TRow[];
    },
    executeBatch: statements =>
      enqueueCall((onSuccess, onError) =>
        connection.sqlBatch(
          statements.map(({ sql, values }) => [sql, values]),
          onSuccess,
          onError,
        ),
      ),
    close: () => enqueueCall((onSuccess, onError) => connection.close(onSuccess, onError)),
  };
}

function openDatabase(parameters: SQLite.DatabaseParams): Promise<SqlDatabase> {
  return callNative<SqlDatabase>((onSuccess, onError) => {
    const connection: unknown = SQLite.openDatabase(
      parameters,
      () => onSuccess(wrapConnection(connection as NativeConnection)),
      onError,
    );
  });
}

/** A createFromLocation without "~" is relative to the document directory. With readOnly it is opened, not copied. */
function openContentFile(path: string): Promise<SqlDatabase> {
  return openDatabase({
    name: path.replace('/', '-'),
    readOnly: true,
    createFromLocation: `${ROOT_DIRECTORY_NAME}/${path}`,
  });
}

/** SQLite cannot open a file inside an APK. The copy is named after its content, so an app update replaces it. */
async function copyAndroidAsset(): Promise<string> {
  const name = `${bundledContent.inputHash}.db`;
  const path = `${BUNDLED_COPY_DIRECTORY}/${name}`;
  await deleteFiles(fileSystem, BUNDLED_COPY_DIRECTORY, otherName => otherName !== name);
  if ((await fileSystem.listFiles(BUNDLED_COPY_DIRECTORY)).length === 0) {
    await copyFileAssets(BUNDLED_FILE_NAME, getAbsolutePath(`${path}.part`));
    await fileSystem.moveFile(`${path}.part`, path);
  }
  return path;
}

export const databases: DatabaseProvider = {
  // Unlike the default location, Library is part of an iOS backup.
  openUserDatabase: () => openDatabase({ name: 'user.db', location: 'Library' }),
  openContentFile,
  openBundledContent: async () =>
    Platform.OS === 'ios'
      ? openDatabase({ name: BUNDLED_FILE_NAME, readOnly: true, createFromLocation: `~${BUNDLED_FILE_NAME}` })
      : openContentFile(await copyAndroidAsset()),
};
