import sql, { empty, type Sql } from 'sql-template-tag';
import type { Level } from '../../domain/levels';
import type { EntrySummary, PartOfSpeech, Topic } from '../../domain/lexicon';
import { createSearchKey, normalizeInput, removeLeadingArticle } from '../../domain/spanish/text';
import type { ContentSource } from '../types';
import { getMeaningColumn, getSummaryColumns } from './columns';

export const VOCABULARY_PAGE_SIZE = 60;

export interface VocabularyFilter {
  level: Level;
  topic?: Topic;
  pos?: PartOfSpeech;
  searchText?: string;
}

export interface VocabularyEntry extends EntrySummary {
  listPosition: number;
}

export type CountsByTopic = Partial<Record<Topic, number>>;

function buildCategoryCondition({ level, topic, pos }: VocabularyFilter): Sql {
  return sql`level = ${level} ${topic ? sql`AND topic = ${topic}` : empty} ${pos ? sql`AND pos = ${pos}` : empty}`;
}

/** Returns the next page after afterListPosition, which is 0 for the first page. */
export function listVocabularyPage(
  { database, language }: ContentSource,
  filter: VocabularyFilter,
  afterListPosition: number,
): Promise<VocabularyEntry[]> {
  const query = removeLeadingArticle(normalizeInput(filter.searchText ?? ''));
  const searchKey = createSearchKey(query);
  const enyeCondition = query.includes('ñ') ? sql`AND instr(lemma, 'ñ')` : empty;
  const searchCondition = sql`${enyeCondition}
    AND (instr(search_key, ${searchKey}) OR instr(lower(${getMeaningColumn(language)}), ${query})
    OR id IN (SELECT entry_id FROM form_index WHERE form_index.search_key = ${searchKey}))`;
  return database.query(sql`
    SELECT ${getSummaryColumns(language)}, list_position AS listPosition FROM dict_entry
    WHERE ${buildCategoryCondition(filter)} AND list_position > ${afterListPosition} ${query ? searchCondition : empty}
    ORDER BY list_position LIMIT ${VOCABULARY_PAGE_SIZE}`);
}

/** Ignores filter.searchText. */
export async function countVocabularyByTopic(
  { database }: ContentSource,
  filter: VocabularyFilter,
): Promise<CountsByTopic> {
  const rows = await database.query<{ topic: Topic; entryCount: number }>(sql`
    SELECT topic, SUM(entry_count) AS entryCount FROM vocabulary_count WHERE ${buildCategoryCondition(filter)} GROUP BY topic`);
  return Object.fromEntries(rows.map(row => [row.topic, row.entryCount]));
}

/** Ignores filter.searchText. */
export async function listEntryIdsByFrequency(
  { database }: ContentSource,
  filter: VocabularyFilter,
): Promise<{ id: string; topic: Topic }[]> {
  return database.query(
    sql`SELECT id, topic FROM dict_entry WHERE ${buildCategoryCondition(filter)} ORDER BY frequency_rank`,
  );
}
