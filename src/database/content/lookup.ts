import { uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Entry } from '../../domain/lexicon';
import { createCandidates } from '../../domain/lookup/candidates';
import { listPhrasesAt, type Phrase } from '../../domain/lookup/phrases';
import { rankMatches } from '../../domain/lookup/rankMatches';
import { selectPhraseMatches } from '../../domain/lookup/selectPhraseMatches';
import type { IndexedForm, LookupMatch } from '../../domain/lookup/types';
import { normalizeInput } from '../../domain/spanish/text';
import { queryInChunks } from '../queryInChunks';
import type { ContentSource } from '../types';
import { getEntryColumns, parseEntryRow, type EntryRow } from './columns';

export type EntryMatch = LookupMatch<Entry>;
export type PhraseMatch = EntryMatch & Phrase;

type FormRow = EntryRow & { searchKey: string; form: string; tag: string };

/** Returns the matches of each normalized query, reading the form index once for all of them. */
async function matchQueries({ database, language }: ContentSource, queries: string[]): Promise<EntryMatch[][]> {
  const lookups = queries.map(query => ({ query, candidates: createCandidates(query) }));
  const searchKeys = uniq(lookups.flatMap(({ candidates }) => candidates.map(candidate => candidate.searchKey)));
  const rows = await queryInChunks<FormRow>(
    database,
    searchKeys,
    keys => sql`
    SELECT form_index.search_key AS searchKey, form, tag, ${getEntryColumns(language)}
    FROM form_index JOIN dict_entry ON id = entry_id WHERE form_index.search_key IN (${keys})`,
  );

  const formsBySearchKey = new Map<string, IndexedForm<Entry>[]>(searchKeys.map(searchKey => [searchKey, []]));
  for (const { searchKey, form, tag, ...entryRow } of rows) {
    formsBySearchKey.get(searchKey)?.push({ form, tag, entry: parseEntryRow(entryRow) });
  }
  return lookups.map(({ query, candidates }) => rankMatches(query, candidates, formsBySearchKey));
}

export function findSpanishMatchesOfEach(content: ContentSource, texts: string[]): Promise<EntryMatch[][]> {
  return matchQueries(content, texts.map(normalizeInput));
}

/** Returns every analysis of text as a Spanish word or phrase, in display order. */
export async function findSpanishMatches(content: ContentSource, text: string): Promise<EntryMatch[]> {
  return (await findSpanishMatchesOfEach(content, [text])).flat();
}

/** Returns the entries for the word at characterIndex and for the expressions and verb phrases around it. */
export async function findMatchesInSentence(
  content: ContentSource,
  sentence: string,
  characterIndex: number,
): Promise<PhraseMatch[]> {
  const phrases = listPhrasesAt(sentence, characterIndex);
  const matchesByPhrase = await matchQueries(
    content,
    phrases.map(phrase => phrase.query),
  );
  return selectPhraseMatches(
    phrases.flatMap((phrase, index) => (matchesByPhrase[index] ?? []).map(match => ({ ...match, ...phrase }))),
  );
}
