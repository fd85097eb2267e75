import type { ByteRange, FileSystem } from '../../src/services/interfaces/storage';
import type { Controls } from './controls';

/** The methods of a Map, which IndexedDB can also provide. */
export interface BlobStore {
  get: (path: string) => Promise<Blob | undefined> | Blob | undefined;
  set: (path: string, blob: Blob) => unknown;
  delete: (path: string) => unknown;
  keys: () => Promise<Iterable<string>> | Iterable<string>;
}

export async function readBlob(store: BlobStore, path: string, range?: ByteRange): Promise<Blob> {
  const blob = await store.get(path);
  if (!blob) throw new Error(`file "${path}" does not exist`);
  return range ? blob.slice(range.offset, range.offset + range.length) : blob;
}

export function createBlobFileSystem(store: BlobStore, controls: Controls, fetchFile: typeof fetch): FileSystem {
  return {
    listFiles: async directory => {
      const paths = [...(await store.keys())].filter(path => path.startsWith(`${directory}/`));
      return Promise.all(
        paths.map(async path => ({
          name: path.slice(directory.length + 1),
          byteCount: (await readBlob(store, path)).size,
        })),
      );
    },
    getFreeByteCount: async () => (controls.getValue().disk === 'full' ? 0 : Number.MAX_SAFE_INTEGER),
    downloadFile: async ({ url, headers, destinationPath, signal }) => {
      if (controls.getValue().network !== 'online') throw new Error('the network switch is not set to "online"');
      const response = await fetchFile(url, { headers, signal, cache: 'no-store' });
      const blob = await response.blob();
      await store.set(destinationPath, blob);
      return { statusCode: response.status, headers: Object.fromEntries(response.headers), byteCount: blob.size };
    },
    appendFile: async (sourcePath, destinationPath) => {
      await store.set(
        destinationPath,
        new Blob([(await store.get(destinationPath)) ?? '', await readBlob(store, sourcePath)]),
      );
    },
    copyRange: async (sourcePath, range, destinationPath) => {
      await store.set(destinationPath, await readBlob(store, sourcePath, range));
    },
    readText: async (path, range) => (await readBlob(store, path, range)).text(),
    computeSha256: async path => {
      const digest = await crypto.subtle.digest('SHA-256', await (await readBlob(store, path)).arrayBuffer());
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
    },
    moveFile: async (sourcePath, destinationPath) => {
      await store.set(destinationPath, await readBlob(store, sourcePath));
      await store.delete(sourcePath);
    },
    deleteFile: async path => {
      await store.delete(path);
    },
    getFileUrl: async path => URL.createObjectURL(await readBlob(store, path)),
  };
}
