import { LEVELS, type Level } from '../../domain/levels';
import type { FileSystem } from '../interfaces/storage';
import { Observable } from '../observable';
import { deleteFiles } from './deleteFiles';
import { PARTIAL_EXTENSION, type Downloader, type RemoteFile } from './downloader';
import { DownloadError, type DownloadFailure } from './downloadError';

const PACK_EXTENSION = '.pack';

export interface InstalledPack {
  path: string;
  sha256: string;
  byteCount: number;
}

export interface PackState {
  installedPack?: InstalledPack;
  /** A download without a failure is in progress. An update downloads while installedPack stays usable. */
  download?: { downloadedByteCount: number; failure?: DownloadFailure };
}

function getPackDirectory(level: Level): string {
  return `pack-${level}`;
}

/** The audio packs on the phone. Their state is read from the files, so it is right after the app was killed. */
export class PackLibrary {
  readonly states = new Observable<Record<Level, PackState>>({ A1: {}, A2: {}, B1: {}, B2: {} });
  private readonly activeDownloads = new Map<Level, { controller: AbortController; completion: Promise<void> }>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly downloader: Downloader,
  ) {}

  async loadStates(): Promise<void> {
    await Promise.all(LEVELS.map(level => this.loadState(level)));
  }

  /** Starts or resumes a download. A failure is reported in states. */
  downloadPack(level: Level, remoteFile: RemoteFile): Promise<void> {
    const activeDownload = this.activeDownloads.get(level);
    if (activeDownload) return activeDownload.completion;
    const controller = new AbortController();
    const completion = this.runDownload(level, remoteFile, controller.signal).finally(() =>
      this.activeDownloads.delete(level),
    );
    this.activeDownloads.set(level, { controller, completion });
    return completion;
  }

  /** Stops every download and keeps its bytes. */
  interruptDownloads(): void {
    for (const { controller } of this.activeDownloads.values()) controller.abort();
  }

  cancelDownload(level: Level): Promise<void> {
    return this.deleteLevelFiles(level, name => !name.endsWith(PACK_EXTENSION));
  }

  deletePack(level: Level): Promise<void> {
    return this.deleteLevelFiles(level);
  }

  private async deleteLevelFiles(level: Level, shouldDelete?: (name: string) => boolean): Promise<void> {
    const activeDownload = this.activeDownloads.get(level);
    activeDownload?.controller.abort();
    await activeDownload?.completion;
    await deleteFiles(this.fileSystem, getPackDirectory(level), shouldDelete);
    await this.loadState(level);
  }

  private async runDownload(level: Level, remoteFile: RemoteFile, signal: AbortSignal): Promise<void> {
    const directory = getPackDirectory(level);
    const fileName = remoteFile.sha256 + PACK_EXTENSION;
    const { installedPack, download } = this.states.getValue()[level];
    const onProgress = (downloadedByteCount: number): void =>
      this.states.mergeValue({ [level]: { installedPack, download: { downloadedByteCount } } });
    try {
      onProgress(download?.downloadedByteCount ?? 0);
      await this.downloader.downloadFile({ remoteFile, directory, fileName, signal, onProgress });
      await deleteFiles(this.fileSystem, directory, name => name !== fileName);
      await this.loadState(level);
    } catch (error) {
      await this.loadState(level, error instanceof DownloadError ? error.failure : 'interrupted');
    }
  }

  private async loadState(level: Level, failure?: DownloadFailure): Promise<void> {
    const directory = getPackDirectory(level);
    const files = await this.fileSystem.listFiles(directory);
    const packFile = files.find(file => file.name.endsWith(PACK_EXTENSION));
    const partialFile = files.find(file => file.name.endsWith(PARTIAL_EXTENSION));
    const state: PackState = {
      installedPack: packFile && {
        path: `${directory}/${packFile.name}`,
        sha256: packFile.name.replace(PACK_EXTENSION, ''),
        byteCount: packFile.byteCount,
      },
      download: (partialFile ?? failure) && {
        downloadedByteCount: partialFile?.byteCount ?? 0,
        failure: failure ?? 'interrupted',
      },
    };
    this.states.mergeValue({ [level]: state });
  }
}
