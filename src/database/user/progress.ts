import sql from 'sql-template-tag';
import type { ExamAttempt } from '../../domain/exams/attempt';
import type { Level } from '../../domain/levels';
import type { Mistake } from '../../domain/study/mistakes';
import { queryJson } from '../queryJson';
import type { SqlDatabase } from '../types';

export async function listCompletedLessonIds(database: SqlDatabase, level: Level): Promise<Set<string>> {
  const rows = await database.query<{ lessonId: string }>(
    sql`SELECT lesson_id AS lessonId FROM completed_lesson WHERE level = ${level}`,
  );
  return new Set(rows.map(row => row.lessonId));
}

export function listMistakes(database: SqlDatabase): Promise<Mistake[]> {
  return queryJson(database, sql`SELECT json FROM mistake ORDER BY missed_at DESC`);
}

export function listAttempts(database: SqlDatabase, level: Level): Promise<ExamAttempt[]> {
  return queryJson(database, sql`SELECT json FROM exam_attempt WHERE level = ${level} ORDER BY started_at DESC`);
}

export async function getAttempt(database: SqlDatabase, attemptId: string): Promise<ExamAttempt> {
  const [attempt] = await queryJson<ExamAttempt>(database, sql`SELECT json FROM exam_attempt WHERE id = ${attemptId}`);
  if (!attempt) throw new Error(`exam_attempt has no row with id "${attemptId}"`);
  return attempt;
}
