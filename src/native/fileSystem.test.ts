import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

import { fileSystem } from './fileSystem';

// As on iOS after a lost connection, the native promise never settles.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => undefined) })),
  stopDownload: jest.fn(),
}));

function startDownload(signal = new AbortController().signal) {
  return fileSystem.downloadFile({
    url: 'http://api.test/packs/A1',
    headers: {},
    destinationPath: 'pack/part',
    signal,
  });
}

beforeEach(() => jest.clearAllMocks());

it('rejects when iOS reports the download as resumable', async () => {
  const download = startDownload();

  jest.mocked(downloadFile).mock.calls[0]![0].resumable!({ jobId: 7 });

  await expect(download).rejects.toThrow('lost its connection');
});

it('stops the native job when the signal aborts', async () => {
  const controller = new AbortController();
  const download = startDownload(controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});
