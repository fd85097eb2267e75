import * as nativeFs from '@dr.pogodin/react-native-fs';
import { mapKeys } from 'es-toolkit';
import type { FileDownloadRequest, FileDownloadResponse, FileSystem } from '../services/interfaces/storage';

export const ROOT_DIRECTORY_NAME = 'downloads';
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Never store the result: the iOS container path changes when the app is updated. */
export function getAbsolutePath(path: string): string {
  return `${nativeFs.DocumentDirectoryPath}/${ROOT_DIRECTORY_NAME}/${path}`;
}

/** On iOS the native promise never settles after a lost connection, so every failure is detected here. */
async function downloadFile({
  url,
  headers,
  destinationPath,
  signal,
}: FileDownloadRequest): Promise<FileDownloadResponse> {
  if (signal.aborted) throw new Error('the download was aborted');
  const stopController = new AbortController();
  const stopDownload = (): void => stopController.abort();
  const { jobId, promise } = nativeFs.downloadFile({
    fromUrl: url,
    toFile: getAbsolutePath(destinationPath),
    headers: { ...headers, 'Accept-Encoding': 'identity' },
    cacheable: false,
    resumable: stopDownload,
  });
  const interruption = new Promise<never>((_resolve, reject) => {
    stopController.signal.addEventListener('abort', () => {
      nativeFs.stopDownload(jobId);
      reject(new Error('the download was aborted, timed out or lost its connection'));
    });
  });
  const timer = setTimeout(stopDownload, DOWNLOAD_TIMEOUT_MS);
  signal.addEventListener('abort', stopDownload);
  try {
    const result = await Promise.race([promise, interruption]);
    return {
      statusCode: result.statusCode,
      headers: mapKeys(result.headers ?? {}, (_value, name) => name.toLowerCase()),
      byteCount: result.bytesWritten,
    };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', stopDownload);
  }
}

export const fileSystem: FileSystem = {
  downloadFile,
  listFiles: async directory => {
    await nativeFs.mkdir(getAbsolutePath(directory), { NSURLIsExcludedFromBackupKey: true });
    return (await nativeFs.readDir(getAbsolutePath(directory))).map(({ name, size }) => ({ name, byteCount: size }));
  },
  getFreeByteCount: async () => (await nativeFs.getFSInfo()).freeSpace,
  appendFile: async (sourcePath, destinationPath) =>
    nativeFs.appendFile(
      getAbsolutePath(destinationPath),
      await nativeFs.readFile(getAbsolutePath(sourcePath), 'base64'),
      'base64',
    ),
  copyRange: async (sourcePath, { offset, length }, destinationPath) =>
    nativeFs.writeFile(
      getAbsolutePath(destinationPath),
      await nativeFs.read(getAbsolutePath(sourcePath), length, offset, 'base64'),
      'base64',
    ),
  readText: (path, { offset, length }) => nativeFs.read(getAbsolutePath(path), length, offset, 'utf8'),
  computeSha256: path => nativeFs.hash(getAbsolutePath(path), 'sha256'),
  moveFile: (sourcePath, destinationPath) =>
    nativeFs.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
  deleteFile: path => nativeFs.unlink(getAbsolutePath(path)),
  getFileUrl: path => Promise.resolve(`file://${getAbsolutePath(path)}`),
};
