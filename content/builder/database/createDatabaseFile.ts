import path from 'node:path';
import initSqlJs from 'sql.js';
import { CONTENT_SCHEMA_VERSION } from '../../../src/database/content/metadata';
import { listCriteria, RATED_TESTS } from '../../../src/domain/exams/ratingScales';
import { LEVELS } from '../../../src/domain/levels';
import type { ConvertText } from '../chinese/createSimplifiedConverter';
import type { Content } from '../loadContent';
import { readTextFile } from '../sources/readTextFile';
import { insertDocuments } from './insertDocuments';
import { insertLexicon } from './insertLexicon';
import { insertRows } from './insertRows';

export async function createDatabaseFile(
  content: Content,
  contentVersion: number,
  convertToSimplified: ConvertText,
): Promise<Uint8Array> {
  const { Database } = await initSqlJs();
  const database = new Database();
  const criteria = LEVELS.flatMap(level =>
    RATED_TESTS.flatMap(test => listCriteria(level, test).map(criterion => ({ level, test, criterion }))),
  );

  database.run(readTextFile(path.join(__dirname, 'schema.sql')));
  database.run('BEGIN');
  insertRows(database, 'metadata', [{ schema_version: CONTENT_SCHEMA_VERSION, content_version: contentVersion }]);
  insertRows(database, 'rating_criterion', criteria);
  insertLexicon(database, content.sources.lexicon, content.formIndex, convertToSimplified);
  insertDocuments(database, content, convertToSimplified);
  database.run('COMMIT');
  database.run('VACUUM');
  return database.export();
}
