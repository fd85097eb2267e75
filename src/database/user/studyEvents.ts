import { groupBy, sortBy, uniq } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { StudyEvent, StudyEventData } from '../../domain/study/events';
import { getStudyDay } from '../../domain/studyDay';
import { queryCount } from '../queryCount';
import { queryInChunks } from '../queryInChunks';
import type { SqlDatabase } from '../types';
import { buildProjectionStatements } from './projections';

export interface StoredEvent extends StudyEvent {
  /** Null until the server has accepted the event. */
  serverSequence: number | null;
}

type EventRow = Omit<StoredEvent, 'data'> & { data: string };

const SELECT_EVENTS = sql`SELECT id, server_sequence AS serverSequence, subject_id AS subjectId,
  occurred_at AS occurredAt, data FROM study_event`;

function parseEventRow(row: EventRow): StoredEvent {
  return { ...row, data: JSON.parse(row.data) as StudyEventData };
}

function getCorrectness(data: StudyEventData): number | null {
  if (data.type === 'wordRated') return Number(data.rating !== 'again');
  return data.type === 'questionAnswered' ? Number(data.isCorrect) : null;
}

/** The event replaces a stored one with its id. */
export function buildInsertStatement({ id, serverSequence, subjectId, occurredAt, data }: StoredEvent): Sql {
  const undoneEventId = data.type === 'wordEventUndone' ? data.undoneEventId : null;
  return sql`INSERT OR REPLACE INTO study_event
    (id, server_sequence, subject_id, type, occurred_at, study_day, is_correct, undone_event_id, data)
    VALUES (${id}, ${serverSequence}, ${subjectId}, ${data.type}, ${occurredAt}, ${getStudyDay(occurredAt)},
      ${getCorrectness(data)}, ${undoneEventId}, ${JSON.stringify(data)})`;
}

/**
 * Returns the statements that recompute subjects from their stored events, followed by newEvents.
 * The log order is the server's, followed by the unsynced events in the order in which they were stored.
 */
export async function buildRecomputeStatements(
  database: SqlDatabase,
  subjectIds: string[],
  newEvents: StoredEvent[] = [],
): Promise<Sql[]> {
  const rows = await queryInChunks<EventRow>(
    database,
    uniq(subjectIds),
    ids => sql`${SELECT_EVENTS} WHERE subject_id IN (${ids}) ORDER BY local_sequence`,
  );
  const events = [...sortBy(rows, [row => row.serverSequence ?? Infinity]).map(parseEventRow), ...newEvents];
  return Object.entries(groupBy(events, event => event.subjectId)).flatMap(([subjectId, subjectEvents]) =>
    buildProjectionStatements(subjectId, subjectEvents),
  );
}

export async function listSubjectIdsAfter(database: SqlDatabase, serverSequence: number): Promise<string[]> {
  // Without INDEXED BY, SQLite scans the whole log in subject order to avoid a sort.
  const rows = await database.query<{ subjectId: string }>(sql`
    SELECT subject_id AS subjectId FROM study_event INDEXED BY study_event_by_server_sequence
    WHERE server_sequence > ${serverSequence} GROUP BY subject_id`);
  return rows.map(row => row.subjectId);
}

export async function areAllEventsStored(database: SqlDatabase, events: StoredEvent[]): Promise<boolean> {
  const eventIds = events.map(event => event.id);
  const rows = await queryInChunks(database, eventIds, ids => sql`SELECT id FROM study_event WHERE id IN (${ids})`);
  return rows.length === eventIds.length;
}

export async function listUnsyncedEvents(database: SqlDatabase, limit: number): Promise<StoredEvent[]> {
  const rows = await database.query<EventRow>(
    sql`${SELECT_EVENTS} WHERE server_sequence IS NULL ORDER BY local_sequence LIMIT ${limit}`,
  );
  return rows.map(parseEventRow);
}

export function countUnsyncedEvents(database: SqlDatabase): Promise<number> {
  return queryCount(database, sql`FROM study_event WHERE server_sequence IS NULL`);
}
