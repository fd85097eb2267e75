import { sortBy } from 'es-toolkit';
import type { EntrySummary } from '../lexicon';
import { containsSearchText, createSearchKey } from '../spanish/text';
import { formatHeadword } from '../wordLists';
import type { WordBookItem } from './wordState';

export const WORD_BOOK_ORDERS = ['newest', 'due', 'alphabetical'] as const;
export type WordBookOrder = (typeof WORD_BOOK_ORDERS)[number];

export interface SavedWord<TEntry extends EntrySummary> extends WordBookItem {
  entry: TEntry;
}

const SORT_KEYS: Record<WordBookOrder, (word: SavedWord<EntrySummary>) => number | string> = {
  newest: word => -word.addedAt,
  due: word => word.dueAt,
  // "~" follows "z", which puts ñ between n and o.
  alphabetical: word => createSearchKey(word.entry.lemma.toLowerCase().replace(/ñ/g, 'n~')),
};

/** Leaves out an item whose entry is missing from entries. */
export function joinSavedWords<TEntry extends EntrySummary>(
  items: WordBookItem[],
  entries: TEntry[],
): SavedWord<TEntry>[] {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  return items.flatMap(item => {
    const entry = entriesById.get(item.entryId);
    return entry ? { ...item, entry } : [];
  });
}

export function selectSavedWords(
  words: SavedWord<EntrySummary>[],
  searchText: string,
  order: WordBookOrder,
): SavedWord<EntrySummary>[] {
  const matchingWords = words.filter(({ entry }) =>
    containsSearchText([formatHeadword(entry), entry.meaning], searchText),
  );
  return sortBy(
    matchingWords.map(word => ({ word, sortKey: SORT_KEYS[order](word) })),
    ['sortKey'],
  ).map(({ word }) => word);
}
