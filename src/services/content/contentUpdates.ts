import { CONTENT_SCHEMA_VERSION } from '../../database/content/metadata';
import type { AppRuntime } from '../runtime';
import { CONTENT_UPDATE_DIRECTORY, getContentFileName } from './contentDatabase';
import type { ApiSchemas } from '../../api/types';

export type ContentUpdate =
  | { status: 'upToDate' }
  | { status: 'downloaded' }
  | { status: 'available'; remoteFile: ApiSchemas['ContentResponse'] };

export async function checkContentUpdate({ api, contentDatabase, services }: AppRuntime): Promise<ContentUpdate> {
  const remoteFile = await api.get('/content');
  if (
    remoteFile.schema_version !== CONTENT_SCHEMA_VERSION ||
    remoteFile.content_version <= contentDatabase.contentVersion
  ) {
    return { status: 'upToDate' };
  }
  const files = await services.fileSystem.listFiles(CONTENT_UPDATE_DIRECTORY);
  const isDownloaded = files.some(file => file.name === getContentFileName(remoteFile.content_version));
  return isDownloaded ? { status: 'downloaded' } : { status: 'available', remoteFile };
}

/** The update is opened at the next launch, so that no screen sees two versions of the content. */
export function downloadContentUpdate(
  { downloader }: AppRuntime,
  remoteFile: ApiSchemas['ContentResponse'],
): Promise<void> {
  const fileName = getContentFileName(remoteFile.content_version);
  return downloader.downloadFile({
    remoteFile,
    directory: CONTENT_UPDATE_DIRECTORY,
    fileName,
    signal: new AbortController().signal,
  });
}
