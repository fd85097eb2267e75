import type { Sql } from 'sql-template-tag';
import { readContentVersion } from '../../database/content/metadata';
import type { SqlDatabase } from '../../database/types';
import { deleteFiles } from '../downloads/deleteFiles';
import type { AppServices } from '../interfaces/appServices';

export const CONTENT_UPDATE_DIRECTORY = 'content-updates';
/** Where a platform that cannot open a bundled file directly keeps its copy. */
export const BUNDLED_COPY_DIRECTORY = 'content-bundled';

type StorageServices = Pick<AppServices, 'databases' | 'fileSystem'>;

interface OpenedContent {
  connection: SqlDatabase;
  contentVersion: number;
}

export function getContentFileName(contentVersion: number): string {
  return `${contentVersion}.db`;
}

async function checkContent(connection: SqlDatabase): Promise<OpenedContent> {
  try {
    return { connection, contentVersion: await readContentVersion(connection) };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Opens the highest content version, bundled or downloaded, and deletes the other downloads. */
async function openNewestContent({ databases, fileSystem }: StorageServices): Promise<OpenedContent> {
  const bundledContent = await checkContent(await databases.openBundledContent());
  const databaseFiles = (await fileSystem.listFiles(CONTENT_UPDATE_DIRECTORY)).filter(file =>
    file.name.endsWith('.db'),
  );
  const newestVersion = Math.max(...databaseFiles.map(file => parseInt(file.name, 10)));
  const updateName = newestVersion > bundledContent.contentVersion ? getContentFileName(newestVersion) : null;
  await deleteFiles(fileSystem, CONTENT_UPDATE_DIRECTORY, name => name.endsWith('.db') && name !== updateName);
  if (updateName === null) return bundledContent;
  await bundledContent.connection.close();
  return checkContent(await databases.openContentFile(`${CONTENT_UPDATE_DIRECTORY}/${updateName}`));
}

async function restoreBundledContent({ databases, fileSystem }: StorageServices): Promise<OpenedContent> {
  await deleteFiles(fileSystem, CONTENT_UPDATE_DIRECTORY);
  await deleteFiles(fileSystem, BUNDLED_COPY_DIRECTORY);
  return checkContent(await databases.openBundledContent());
}

/** The read-only content. A damaged or incompatible file is replaced with the one in the app bundle. */
export class ContentDatabase {
  private restoration: Promise<OpenedContent> | undefined;

  private constructor(
    private readonly services: StorageServices,
    private openedContent: OpenedContent,
  ) {}

  static async open(services: StorageServices): Promise<ContentDatabase> {
    return new ContentDatabase(
      services,
      await openNewestContent(services).catch(() => restoreBundledContent(services)),
    );
  }

  get contentVersion(): number {
    return this.openedContent.contentVersion;
  }

  readonly query = async <TRow>(statement: Sql): Promise<TRow[]> => {
    const { connection } = this.openedContent;
    try {
      return await connection.query<TRow>(statement);
    } catch (error) {
      // SQLite finds a damaged page only when a query reads it.
      if (!/malformed|not a database/.test(String(error))) throw error;
      this.restoration ??= connection.close().then(() => restoreBundledContent(this.services));
      this.openedContent = await this.restoration;
      return this.openedContent.connection.query<TRow>(statement);
    }
  };
}
