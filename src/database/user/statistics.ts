import sql from 'sql-template-tag';
import type { StudyEventData } from '../../domain/study/events';
import { addStudyDays, type StudyDay } from '../../domain/studyDay';
import { queryCount } from '../queryCount';
import type { SqlDatabase } from '../types';

/** A card with at least this interval counts as mastered. */
const MASTERED_INTERVAL_DAYS = 21;

const IS_NOT_UNDONE = sql`NOT EXISTS (SELECT 1 FROM study_event AS undo WHERE undo.undone_event_id = study_event.id)`;
const IS_ACTIVITY = sql`type NOT IN ('wordDeleted', 'wordEventUndone', 'attemptDiscarded', 'itemFlagged')`;

export interface WordStateCounts {
  new: number;
  learning: number;
  mastered: number;
  known: number;
}

/** Counts consecutive days with activity up to today. A day without activity so far does not end the streak. */
export async function countStreakDays(database: SqlDatabase, today: StudyDay): Promise<number> {
  const [row] = await database.query<{ dayCount: number }>(sql`
    WITH RECURSIVE streak (day) AS (
      SELECT ${today}
      UNION ALL SELECT date(day, '-1 day') FROM streak
      WHERE EXISTS (SELECT 1 FROM study_event WHERE study_day = date(day, '-1 day') AND ${IS_ACTIVITY})
    )
    SELECT COUNT(*) - 1 + EXISTS (SELECT 1 FROM study_event WHERE study_day = ${today} AND ${IS_ACTIVITY}) AS dayCount
    FROM streak`);
  return row?.dayCount ?? 0;
}

export function countEventsOfDay(database: SqlDatabase, day: StudyDay, type: StudyEventData['type']): Promise<number> {
  return queryCount(database, sql`FROM study_event WHERE study_day = ${day} AND type = ${type} AND ${IS_NOT_UNDONE}`);
}

export async function countActivityByDay(
  database: SqlDatabase,
  firstDay: StudyDay,
): Promise<Partial<Record<StudyDay, number>>> {
  const rows = await database.query<{ day: StudyDay; eventCount: number }>(sql`
    SELECT study_day AS day, COUNT(*) AS eventCount FROM study_event
    WHERE study_day >= ${firstDay} AND ${IS_ACTIVITY} GROUP BY study_day`);
  return Object.fromEntries(rows.map(row => [row.day, row.eventCount]));
}

/** Returns the share of ratings other than Again in the dayCount days up to today, or null without reviews. */
export async function getReviewAccuracy(
  database: SqlDatabase,
  today: StudyDay,
  dayCount: number,
): Promise<number | null> {
  const [row] = await database.query<{ accuracy: number | null }>(sql`
    SELECT AVG(is_correct) AS accuracy FROM study_event
    WHERE study_day > ${addStudyDays(today, -dayCount)} AND type = 'wordRated' AND ${IS_NOT_UNDONE}`);
  return row?.accuracy ?? null;
}

export async function countWordsByState(database: SqlDatabase): Promise<WordStateCounts> {
  return {
    new: await queryCount(database, sql`FROM word_book_item WHERE reps = 0`),
    learning: await queryCount(
      database,
      sql`FROM word_book_item WHERE reps > 0 AND interval_days < ${MASTERED_INTERVAL_DAYS}`,
    ),
    mastered: await queryCount(database, sql`FROM word_book_item WHERE interval_days >= ${MASTERED_INTERVAL_DAYS}`),
    known: await queryCount(database, sql`FROM known_word`),
  };
}
