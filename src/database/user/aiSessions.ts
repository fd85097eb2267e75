import sql, { empty } from 'sql-template-tag';
import type { ApiSchemas } from '../../api/types';
import type { Writing } from '../../domain/exams/attempt';
import type { Level } from '../../domain/levels';
import type { CurriculumTopic } from '../../domain/lexicon';
import type { OralCardSummary } from '../../domain/speaking/oralTasks';
import { queryJson } from '../queryJson';
import type { SqlDatabase } from '../types';

export type ConversationMode = 'practice' | 'exam';

export interface Exchange {
  /** Null for the examiner's opening turn. */
  learnerText: string | null;
  reply: ApiSchemas['ExaminerTurn'];
}

export interface ConversationResult {
  card: OralCardSummary;
  mode: ConversationMode;
  exchanges: Exchange[];
  report: ApiSchemas['Assessment'] | null;
}

/** What is stored for each kind of AI result. */
export interface AiResults {
  /** subjectId is a grammar id. */
  grammarExplain: { question: string; reply: ApiSchemas['Explanation'] };
  /** subjectId is the target sentence. */
  pronunciationFeedback: { transcript: string; reply: ApiSchemas['PronunciationFeedback'] };
  /** subjectId is a level. */
  dialogue: { level: Level; topic: CurriculumTopic; reply: ApiSchemas['Dialogue'] };
  /** subjectId is a task id, prefixed with the attempt id in a mock exam. */
  writingAssessment: { writing: Writing; reply: ApiSchemas['WritingAssessment'] };
  /** subjectId is an oral card id, or the attempt id in a mock exam. */
  conversation: ConversationResult;
}

export type AiKind = keyof AiResults;

export interface AiSession<TKind extends AiKind> {
  id: string;
  kind: TKind;
  subjectId: string;
  createdAt: number;
  result: AiResults[TKind];
}

export function saveAiSession<TKind extends AiKind>(database: SqlDatabase, session: AiSession<TKind>): Promise<void> {
  return database.executeBatch([
    sql`INSERT OR REPLACE INTO ai_session (id, kind, subject_id, created_at, json)
      VALUES (${session.id}, ${session.kind}, ${session.subjectId}, ${session.createdAt}, ${JSON.stringify(session)})`,
  ]);
}

/** Returns the newest session first. */
export function listAiSessions<TKind extends AiKind>(
  database: SqlDatabase,
  kind: TKind,
  subjectId?: string,
): Promise<AiSession<TKind>[]> {
  const subjectCondition = subjectId === undefined ? empty : sql`AND subject_id = ${subjectId}`;
  return queryJson(
    database,
    sql`SELECT json FROM ai_session WHERE kind = ${kind} ${subjectCondition} ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function findAiSession<TKind extends AiKind>(
  database: SqlDatabase,
  kind: TKind,
  id: string,
): Promise<AiSession<TKind> | null> {
  const [session] = await queryJson<AiSession<TKind>>(
    database,
    sql`SELECT json FROM ai_session WHERE kind = ${kind} AND id = ${id}`,
  );
  return session ?? null;
}
