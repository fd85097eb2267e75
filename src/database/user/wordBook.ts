import sql from 'sql-template-tag';
import type { Level } from '../../domain/levels';
import type { Topic } from '../../domain/lexicon';
import type { WordBookItem } from '../../domain/study/wordState';
import { getStudyDayEnd, type StudyDay } from '../../domain/studyDay';
import type { CountsByTopic } from '../content/vocabulary';
import { queryCount } from '../queryCount';
import type { SqlDatabase } from '../types';

const SELECT_ITEMS = sql`SELECT id, entry_id AS entryId, level, topic, added_at AS addedAt,
  context_sentence AS contextSentence, ease, interval_days AS intervalDays, due_at AS dueAt, reps, lapses
  FROM word_book_item`;

export function listWordBookItems(database: SqlDatabase): Promise<WordBookItem[]> {
  return database.query(sql`${SELECT_ITEMS} ORDER BY added_at DESC`);
}

/** Returns the longest overdue card first. */
export function listDueItems(database: SqlDatabase, day: StudyDay, limit: number): Promise<WordBookItem[]> {
  return database.query(sql`${SELECT_ITEMS} WHERE due_at < ${getStudyDayEnd(day)} ORDER BY due_at LIMIT ${limit}`);
}

export function countDueItems(database: SqlDatabase, day: StudyDay): Promise<number> {
  return queryCount(database, sql`FROM word_book_item WHERE due_at < ${getStudyDayEnd(day)}`);
}

export async function isEntrySaved(database: SqlDatabase, entryId: string): Promise<boolean> {
  return (await queryCount(database, sql`FROM word_book_item WHERE entry_id = ${entryId}`)) > 0;
}

export async function listSavedEntryIds(database: SqlDatabase): Promise<Set<string>> {
  const rows = await database.query<{ entryId: string }>(sql`SELECT entry_id AS entryId FROM word_book_item`);
  return new Set(rows.map(row => row.entryId));
}

/** A word counts as learned once it is saved or marked as known. */
export async function listLearnedEntryIds(database: SqlDatabase): Promise<Set<string>> {
  const rows = await database.query<{ entryId: string }>(
    sql`SELECT entry_id AS entryId FROM word_book_item UNION ALL SELECT entry_id FROM known_word`,
  );
  return new Set(rows.map(row => row.entryId));
}

export async function countLearnedWords(database: SqlDatabase, level: Level): Promise<number> {
  const savedCount = await queryCount(database, sql`FROM word_book_item WHERE level = ${level}`);
  return savedCount + (await queryCount(database, sql`FROM known_word WHERE level = ${level}`));
}

export async function countLearnedWordsByTopic(database: SqlDatabase, level: Level): Promise<CountsByTopic> {
  const rows = await database.query<{ topic: Topic; wordCount: number }>(sql`
    SELECT topic, COUNT(*) AS wordCount FROM (
      SELECT topic FROM word_book_item WHERE level = ${level}
      UNION ALL SELECT topic FROM known_word WHERE level = ${level}
    ) GROUP BY topic`);
  return Object.fromEntries(rows.map(row => [row.topic, row.wordCount]));
}
