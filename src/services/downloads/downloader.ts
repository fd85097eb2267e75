import uuid from 'react-native-uuid';
import type { ApiClient } from '../../api/apiClient';
import { ApiError } from '../../api/apiError';
import type { FileSystem } from '../interfaces/storage';
import { deleteFiles } from './deleteFiles';
import { DownloadError } from './downloadError';

// The native downloader cannot append, so each range goes to its own file first. This also bounds memory use.
const RANGE_BYTE_COUNT = 2 * 1024 * 1024;
const RANGE_EXTENSION = '.range';
export const PARTIAL_EXTENSION = '.part';

export interface RemoteFile {
  /** Relative to the API's address. */
  url: string;
  bytes: number;
  sha256: string;
}

export interface DownloadRequest {
  remoteFile: RemoteFile;
  /** Must be used by one download at a time. */
  directory: string;
  fileName: string;
  signal: AbortSignal;
  onProgress?: (downloadedByteCount: number) => void;
}

export class Downloader {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly api: ApiClient,
  ) {}

  /** Resumes from the bytes on disk. The file gets fileName only after its hash has been verified. */
  async downloadFile(request: DownloadRequest): Promise<void> {
    const { fileSystem } = this;
    const { remoteFile, directory, fileName, onProgress } = request;
    const partialName = remoteFile.sha256 + PARTIAL_EXTENSION;
    const partialPath = `${directory}/${partialName}`;
    const isStaleFile = (name: string): boolean =>
      name.endsWith(RANGE_EXTENSION) || (name.endsWith(PARTIAL_EXTENSION) && name !== partialName);
    await deleteFiles(fileSystem, directory, isStaleFile);

    let offset = (await fileSystem.listFiles(directory)).find(file => file.name === partialName)?.byteCount ?? 0;
    while (offset < remoteFile.bytes) {
      onProgress?.(offset);
      const requiredByteCount = remoteFile.bytes - offset + RANGE_BYTE_COUNT;
      if ((await fileSystem.getFreeByteCount()) < requiredByteCount) {
        throw new DownloadError('diskFull', `the download needs ${requiredByteCount} free bytes`);
      }
      const rangePath = `${directory}/${uuid.v4()}${RANGE_EXTENSION}`;
      offset += await this.downloadRange(request, offset, rangePath);
      await fileSystem.appendFile(rangePath, partialPath);
      await fileSystem.deleteFile(rangePath);
    }
    onProgress?.(offset);

    const actualSha256 = await fileSystem.computeSha256(partialPath);
    if (actualSha256 !== remoteFile.sha256) {
      await fileSystem.deleteFile(partialPath);
      throw new DownloadError('corrupt', `expected SHA-256 ${remoteFile.sha256}; computed ${actualSha256}`);
    }
    await fileSystem.moveFile(partialPath, `${directory}/${fileName}`);
  }

  /** Returns the number of bytes written to destinationPath. */
  private downloadRange(
    { remoteFile, signal }: DownloadRequest,
    offset: number,
    destinationPath: string,
  ): Promise<number> {
    const length = Math.min(RANGE_BYTE_COUNT, remoteFile.bytes - offset);
    const range = `${offset}-${offset + length - 1}`;
    const etag = `"${remoteFile.sha256}"`;

    return this.api.authorize(async credentialHeaders => {
      // If-Range is not sent: after a change it would make the server send the whole new file. The ETag shows the change.
      const headers = { ...credentialHeaders, Range: `bytes=${range}` };
      const response = await this.fileSystem.downloadFile({
        url: this.api.getUrl(remoteFile.url),
        headers,
        destinationPath,
        signal,
      });
      const { statusCode } = response;
      if (statusCode === 401) throw new ApiError('invalid_token', 'the download request was not authorized');
      if (statusCode === 403) throw new DownloadError('premiumRequired', 'the server has no verified subscription');
      if (statusCode === 416 || (statusCode === 206 && response.headers.etag !== etag)) {
        throw new DownloadError('fileChanged', `the file no longer has the ETag ${etag}`);
      }
      if (
        statusCode !== 206 ||
        response.headers['content-range'] !== `bytes ${range}/${remoteFile.bytes}` ||
        response.byteCount !== length
      ) {
        throw new DownloadError(
          'interrupted',
          `expected bytes ${range}; received status ${statusCode} with ${response.byteCount} bytes`,
        );
      }
      return length;
    });
  }
}
