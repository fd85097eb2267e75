import type { SqlDatabase } from '../../database/types';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DatabaseProvider {
  openUserDatabase: () => Promise<SqlDatabase>;
  openBundledContent: () => Promise<SqlDatabase>;
  /** Opens a FileSystem path read-only. */
  openContentFile: (path: string) => Promise<SqlDatabase>;
}

export interface FileInfo {
  name: string;
  byteCount: number;
}

export interface ByteRange {
  offset: number;
  /** Must be at least 1. */
  length: number;
}

export interface FileDownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
}

export interface FileDownloadResponse {
  statusCode: number;
  /** Names are in lower case. */
  headers: Partial<Record<string, string>>;
  byteCount: number;
}

/** The app's re-downloadable files. A path is "directory/name". */
export interface FileSystem {
  /** Creates directory if it is missing. */
  listFiles: (directory: string) => Promise<FileInfo[]>;
  getFreeByteCount: () => Promise<number>;
  /** Rejects if the connection fails or signal aborts. Resolves for every HTTP status. */
  downloadFile: (request: FileDownloadRequest) => Promise<FileDownloadResponse>;
  appendFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  copyRange: (sourcePath: string, range: ByteRange, destinationPath: string) => Promise<void>;
  readText: (path: string, range: ByteRange) => Promise<string>;
  computeSha256: (path: string) => Promise<string>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
  /** Returns a URL that the audio player can load. */
  getFileUrl: (path: string) => Promise<string>;
}
