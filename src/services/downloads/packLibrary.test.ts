import { listRequestedRanges, serveFile } from '../../../test/remoteFiles';
import { startRuntime } from '../../../test/services';
import { createRuntime } from '../runtime';

function createPack(fillByte: number) {
  return new Uint8Array(3_000_000).fill(fillByte);
}

async function interruptDownloadAfterFirstRange() {
  const phone = await startRuntime();
  const remoteFile = serveFile(phone, createPack(1));
  phone.fetchFile
    .mockImplementationOnce(phone.fetchFile.getMockImplementation()!)
    .mockRejectedValueOnce(new Error('connection lost'));
  await phone.runtime.packs.downloadPack('A1', remoteFile);
  phone.fetchFile.mockClear();
  return { ...phone, packs: phone.runtime.packs, remoteFile };
}

it('keeps the bytes of an interrupted download', async () => {
  const { packs } = await interruptDownloadAfterFirstRange();

  expect(packs.states.getValue().A1).toEqual({ download: { downloadedByteCount: 2_097_152, failure: 'interrupted' } });
});

it('resumes from the bytes on disk after a restart', async () => {
  const phone = await interruptDownloadAfterFirstRange();
  const { packs } = await createRuntime(phone.services);

  await packs.downloadPack('A1', phone.remoteFile);

  expect(listRequestedRanges(phone)).toEqual(['bytes=2097152-2999999']);
  expect(packs.states.getValue().A1.installedPack?.sha256).toBe(phone.remoteFile.sha256);
});

it('reports a pack that changed during the download', async () => {
  const phone = await interruptDownloadAfterFirstRange();
  serveFile(phone, createPack(2));

  await phone.packs.downloadPack('A1', phone.remoteFile);

  expect(phone.packs.states.getValue().A1.download?.failure).toBe('fileChanged');
});

it('discards a download with the wrong hash', async () => {
  const { packs, files, remoteFile } = await interruptDownloadAfterFirstRange();
  files.set(`pack-A1/${remoteFile.sha256}.part`, new Blob(['damaged']));

  await packs.downloadPack('A1', remoteFile);

  expect(packs.states.getValue().A1).toEqual({ download: { downloadedByteCount: 0, failure: 'corrupt' } });
});

it('reports a full disk', async () => {
  const { packs, controls, remoteFile } = await interruptDownloadAfterFirstRange();
  controls.mergeValue({ disk: 'full' });

  await packs.downloadPack('A1', remoteFile);

  expect(packs.states.getValue().A1.download?.failure).toBe('diskFull');
});

it('does not append the body of an error response', async () => {
  const { packs, fetchFile, remoteFile } = await interruptDownloadAfterFirstRange();
  fetchFile.mockResolvedValue(new Response('Bad gateway', { status: 502 }));

  await packs.downloadPack('A1', remoteFile);

  expect(packs.states.getValue().A1.download?.downloadedByteCount).toBe(2_097_152);
});

it('deletes the bytes of a cancelled download', async () => {
  const { packs, files } = await interruptDownloadAfterFirstRange();

  await packs.cancelDownload('A1');

  expect(files.size).toBe(0);
});

it('replaces the installed pack with its update', async () => {
  const phone = await startRuntime();
  await phone.runtime.packs.downloadPack('A1', serveFile(phone, createPack(1)));
  const update = serveFile(phone, createPack(2));

  await phone.runtime.packs.downloadPack('A1', update);

  expect([...phone.files.keys()]).toEqual([`pack-A1/${update.sha256}.pack`]);
});
