import sql, { empty, raw } from 'sql-template-tag';
import type { ExamSummary, MockExam } from '../../domain/exams/types';
import type { GrammarItem, GrammarSummary, ReadingSummary, ReadingText } from '../../domain/lessons';
import type { Level } from '../../domain/levels';
import type { OralCard, OralCardSummary } from '../../domain/speaking/oralTasks';
import { queryJson } from '../queryJson';
import type { ContentSource } from '../types';
import { getChineseColumn } from './columns';

/** The JSON stored in each document table. */
export interface DocumentTypes {
  grammar_item: { summary: GrammarSummary; body: GrammarItem };
  reading_text: { summary: ReadingSummary; body: ReadingText };
  oral_card: { summary: OralCardSummary; body: OralCard };
  mock_exam: { summary: ExamSummary; body: MockExam };
}

export type DocumentTable = keyof DocumentTypes;

/** Returns the summaries of one level, or of all levels, in teaching order. */
export function listSummaries<TTable extends DocumentTable>(
  { database, language }: ContentSource,
  table: TTable,
  level?: Level,
): Promise<DocumentTypes[TTable]['summary'][]> {
  return queryJson(
    database,
    sql`
    SELECT ${getChineseColumn('summary', language)} AS json FROM ${raw(table)}
    ${level ? sql`WHERE level = ${level}` : empty} ORDER BY position`,
  );
}

export async function getDocument<TTable extends DocumentTable>(
  { database, language }: ContentSource,
  table: TTable,
  id: string,
): Promise<DocumentTypes[TTable]['body']> {
  const [document] = await queryJson<DocumentTypes[TTable]['body']>(
    database,
    sql`SELECT ${getChineseColumn('body', language)} AS json FROM ${raw(table)} WHERE id = ${id}`,
  );
  if (!document) throw new Error(`${table} has no row with id "${id}"`);
  return document;
}
