import sql from 'sql-template-tag';
import type { Entry, EntrySummary } from '../../domain/lexicon';
import { queryInChunks } from '../queryInChunks';
import type { ContentSource } from '../types';
import { getEntryColumns, getSummaryColumns, parseEntryRow, type EntryRow } from './columns';

/** An id can be missing if it was synced from a phone with newer content. */
function orderByIds<TRow extends { id: string }>(rows: TRow[], ids: string[]): TRow[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => rowsById.get(id) ?? []);
}

export async function listEntrySummaries(
  { database, language }: ContentSource,
  entryIds: string[],
): Promise<EntrySummary[]> {
  const rows = await queryInChunks<EntrySummary>(
    database,
    entryIds,
    ids => sql`SELECT ${getSummaryColumns(language)} FROM dict_entry WHERE id IN (${ids})`,
  );
  return orderByIds(rows, entryIds);
}

export async function listEntries({ database, language }: ContentSource, entryIds: string[]): Promise<Entry[]> {
  const rows = await queryInChunks<EntryRow>(
    database,
    entryIds,
    ids => sql`SELECT ${getEntryColumns(language)} FROM dict_entry WHERE id IN (${ids})`,
  );
  return orderByIds(rows, entryIds).map(parseEntryRow);
}

export async function getEntry(content: ContentSource, entryId: string): Promise<Entry> {
  const [entry] = await listEntries(content, [entryId]);
  if (!entry) throw new Error(`dict_entry has no row with id "${entryId}"`);
  return entry;
}
