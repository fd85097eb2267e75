import { createHash } from 'node:crypto';

import type { TestPhone } from './services';

export function listRequestedRanges({ fetchFile }: Pick<TestPhone, 'fetchFile'>) {
  return fetchFile.mock.calls.map(([, init]) => new Headers(init?.headers).get('Range'));
}

/** Answers the phone's range requests from content, and returns the file's description. */
export function serveFile({ fetchFile }: Pick<TestPhone, 'fetchFile'>, content: Uint8Array) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  fetchFile.mockImplementation(async (_url, init) => {
    const [firstIndex = 0, lastIndex = 0] = new Headers(init?.headers).get('Range')!.match(/\d+/g)!.map(Number);
    const headers = { etag: `"${sha256}"`, 'content-range': `bytes ${firstIndex}-${lastIndex}/${content.length}` };
    return new Response(content.slice(firstIndex, lastIndex + 1), { status: 206, headers });
  });
  return { url: '/file', bytes: content.length, sha256 };
}
