/** Validates the sources and writes the content database and its manifest, unless no input has changed. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_PATH, MANIFEST_PATH, SOURCE_DIRECTORY } from '../paths';
import { listFiles } from '../sources/listFiles';
import { readTextFile } from '../sources/readTextFile';
import { formatSourceErrors } from '../sources/sourceError';

const INPUT_EXTENSIONS = ['.tsv', '.yaml', '.svg', '.txt', '.sql', '.ts'];

function hashInputs(): string {
  const inputPaths = [
    ...INPUT_EXTENSIONS.flatMap(extension => listFiles(SOURCE_DIRECTORY, extension)),
    ...listFiles('src/domain', '.ts'),
    'src/database/content/metadata.ts',
    'package-lock.json',
  ].filter(inputPath => !inputPath.endsWith('.test.ts'));
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(inputPath).update(readFileSync(inputPath));
  return hash.digest('hex').slice(0, 16);
}

async function buildContent(): Promise<void> {
  const contentVersion = Number(readTextFile(path.join(SOURCE_DIRECTORY, 'version.txt')));
  const manifest = JSON.stringify({ contentVersion, inputHash: hashInputs() });
  if (existsSync(DATABASE_PATH) && existsSync(MANIFEST_PATH) && readTextFile(MANIFEST_PATH) === manifest) return;

  // Imported here because loading OpenCC's dictionaries takes longer than the up-to-date check.
  const { loadContent } = await import('../loadContent');
  const { createDatabaseFile } = await import('../database/createDatabaseFile');
  const { createSimplifiedConverter } = await import('../chinese/createSimplifiedConverter');

  const content = loadContent(SOURCE_DIRECTORY);
  if (content.errors.length > 0) {
    console.error(formatSourceErrors(content.errors));
    process.exitCode = 1;
    return;
  }
  const databaseFile = await createDatabaseFile(content, contentVersion, createSimplifiedConverter(SOURCE_DIRECTORY));
  mkdirSync(path.dirname(DATABASE_PATH), { recursive: true });
  // A running server may be reading DATABASE_PATH, so replace it in one step.
  writeFileSync(`${DATABASE_PATH}.partial`, databaseFile);
  renameSync(`${DATABASE_PATH}.partial`, DATABASE_PATH);
  writeFileSync(MANIFEST_PATH, manifest);
  console.error(
    `Built ${DATABASE_PATH}: ${content.sources.lexicon.length} entries, ${(databaseFile.length / 1e6).toFixed(1)} MB`,
  );
}

void buildContent();
