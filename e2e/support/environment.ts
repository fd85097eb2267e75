import path from 'node:path';

/** Not the ports of `npm run dev`, so that both can run at once. */
export const API_PORT = 8100;
export const PREVIEW_PORT = 5273;
export const STAND_IN_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PACK_DIRECTORY = path.resolve('build/e2e-packs');
