export type DownloadFailure = 'interrupted' | 'fileChanged' | 'corrupt' | 'diskFull' | 'premiumRequired';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}
