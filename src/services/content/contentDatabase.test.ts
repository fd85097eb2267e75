import sql from 'sql-template-tag';
import initSqlJs from 'sql.js';

import bundledContent from '../../../assets/content/manifest.json';
import { serveFile } from '../../../test/remoteFiles';
import { startRuntime } from '../../../test/services';
import { CONTENT_SCHEMA_VERSION } from '../../database/content/metadata';
import { ContentDatabase } from './contentDatabase';
import { checkContentUpdate, downloadContentUpdate } from './contentUpdates';

const BUNDLED_VERSION = bundledContent.contentVersion;
const NEWER_VERSION = BUNDLED_VERSION + 1;
const PAGE_BYTE_COUNT = 4096;

async function createContentFile(contentVersion: number, schemaVersion = CONTENT_SCHEMA_VERSION) {
  const database = new (await initSqlJs()).Database();
  database.run(
    `CREATE TABLE metadata AS SELECT ${schemaVersion} AS schema_version, ${contentVersion} AS content_version`,
  );
  database.run("CREATE TABLE grammar_item AS SELECT 'downloaded' AS id");
  return database.export();
}

/** Downloads content as contentVersion, then opens the content as the next launch would. */
async function installContent(contentVersion: number, content: Uint8Array) {
  const phone = await startRuntime();
  await downloadContentUpdate(phone.runtime, {
    ...serveFile(phone, content),
    schema_version: CONTENT_SCHEMA_VERSION,
    content_version: contentVersion,
  });
  return { files: phone.files, database: await ContentDatabase.open(phone.services) };
}

it('opens a newer download at the next launch', async () => {
  const { database } = await installContent(NEWER_VERSION, await createContentFile(NEWER_VERSION));

  expect(database.contentVersion).toBe(NEWER_VERSION);
});

it('deletes a download that is not newer than the bundle', async () => {
  const { files } = await installContent(BUNDLED_VERSION, await createContentFile(BUNDLED_VERSION));

  expect(files.size).toBe(0);
});

it('opens the bundle instead of a download with another schema version', async () => {
  const { database } = await installContent(
    NEWER_VERSION,
    await createContentFile(NEWER_VERSION, CONTENT_SCHEMA_VERSION + 1),
  );

  expect(database.contentVersion).toBe(BUNDLED_VERSION);
});

it('opens the bundle instead of a file that is not a database', async () => {
  const { database } = await installContent(NEWER_VERSION, new Uint8Array(PAGE_BYTE_COUNT).fill(7));

  expect(database.contentVersion).toBe(BUNDLED_VERSION);
});

it('answers from the bundle when a query reads a damaged page', async () => {
  const damagedContent = (await createContentFile(NEWER_VERSION)).fill(7, -PAGE_BYTE_COUNT);
  const { database } = await installContent(NEWER_VERSION, damagedContent);

  expect(await database.query(sql`SELECT id FROM grammar_item WHERE id = 'gustar'`)).toEqual([{ id: 'gustar' }]);
});

it.each([
  [CONTENT_SCHEMA_VERSION, 'available'],
  [CONTENT_SCHEMA_VERSION + 1, 'upToDate'],
])('reports newer content with schema version %i as %s', async (schemaVersion, expectedStatus) => {
  const { runtime, mockApi } = await startRuntime();
  mockApi.onGet('/content').reply(200, { schema_version: schemaVersion, content_version: NEWER_VERSION });

  expect((await checkContentUpdate(runtime)).status).toBe(expectedStatus);
});
