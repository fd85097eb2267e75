import { readFileSync } from 'node:fs';
import sql, { raw } from 'sql-template-tag';

import { openMemoryDatabase } from '../../../test/content';
import { calculateTestScores } from '../../domain/exams/scoring';
import { queryCount } from '../queryCount';
import { migrateUserDatabase } from './migrateUserDatabase';
import { MIGRATIONS } from './migrations';
import { listAttempts } from './progress';
import { listWordBookItems } from './wordBook';

/** The fixture is a database as schema version 1 wrote it. It is never edited. */
async function openMigratedFixture() {
  const database = await openMemoryDatabase();
  const statements = readFileSync('test/fixtures/user-database-v1.sql', 'utf8').trim().split(/;\n/);
  await database.executeBatch(statements.map(statement => raw(statement)));
  await migrateUserDatabase(database);
  return database;
}

it.each([
  ['study_event', 11],
  ['known_word', 1],
  ['completed_lesson', 1],
  ['mistake', 1],
  ['ai_session', 1],
  ['pending_report', 1],
  ['local_value', 2],
])('keeps every %s row of version 1', async (tableName, expectedRowCount) => {
  expect(await queryCount(await openMigratedFixture(), sql`FROM ${raw(tableName)}`)).toBe(expectedRowCount);
});

it('reads the word book of version 1', async () => {
  expect(await listWordBookItems(await openMigratedFixture())).toMatchObject([
    { contextSentence: 'Vivo en una **ciudad** pequeña.', intervalDays: 8, reps: 2 },
  ]);
});

it('reads the exam attempts of version 1', async () => {
  expect((await listAttempts(await openMigratedFixture(), 'A1')).map(calculateTestScores)).toEqual([{ reading: 18 }]);
});

it('rolls back a migration that fails part way', async () => {
  const database = await openMigratedFixture();

  await expect(
    migrateUserDatabase(database, [...MIGRATIONS, ['DROP TABLE word_book_item', 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(await listWordBookItems(database)).toHaveLength(1);
});
