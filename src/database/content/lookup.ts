import { sortBy, uniq, uniqBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Entry } from '../../domain/lexicon';
import { createCandidates } from '../../domain/lookup/candidates';
import { listPhrasesAt, type Phrase } from '../../domain/lookup/phrases';
import { rankMatches } from '../../domain/lookup/rankMatches';
import { selectPhraseMatches } from '../../domain/lookup/selectPhraseMatches';
import type { IndexedForm, LookupMatch } from '../../domain/lookup/types';
import { normalizeInput, removeLeadingArticle } from '../../domain/spanish/text';
import { queryInChunks } from '../queryInChunks';
import type { ContentSource } from '../types';
import { getEntryColumns, parseEntryRow, type EntryRow } from './columns';

export type EntryMatch = LookupMatch<Entry>;
export type PhraseMatch = EntryMatch & Phrase;

type FormRow = EntryRow & { searchKey: string; form: string; tag: string };

/** Returns the matches of each normalized query, reading the form index once for all of them. */
async function matchQueries(
  { database, language }: ContentSource,
  queries: string[],
): Promise<Map<string, EntryMatch[]>> {
  const lookups = uniq(queries).map(query => ({ query, candidates: createCandidates(query) }));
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
  return new Map(lookups.map(({ query, candidates }) => [query, rankMatches(query, candidates, formsBySearchKey)]));
}

function isAgreeingNoun({ entry, tags }: EntryMatch, queryWithArticle: string): boolean {
  if (entry.pos !== 'noun') return false;
  if (/^(la|una)s? /.test(queryWithArticle)) return entry.gender !== 'm' || tags.some(tag => tag.startsWith('f'));
  return entry.gender !== 'f' || entry.article === 'el';
}

export async function findSpanishMatchesOfEach(content: ContentSource, texts: string[]): Promise<EntryMatch[][]> {
  const queries = texts.map(normalizeInput);
  const matchesByQuery = await matchQueries(content, [...queries, ...queries.map(removeLeadingArticle)]);
  return queries.map(query => {
    const matches = matchesByQuery.get(query) ?? [];
    if (query === removeLeadingArticle(query)) return matches;
    // "un poco" is an entry of its own, and "la casa" is a noun before it is a pronoun with a form of casar.
    const expressionMatches = matches.filter(match => match.tags.length === 0);
    const bareMatches = matchesByQuery.get(removeLeadingArticle(query)) ?? [];
    const nounMatches = bareMatches.filter(match => isAgreeingNoun(match, query));
    const bestMatches = uniqBy([...expressionMatches, ...nounMatches, ...matches], match => match.entry.id);
    return bestMatches.length > 0 ? sortBy(bestMatches, [match => Number(!match.isExact)]) : bareMatches;
  });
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
  const matchesByQuery = await matchQueries(
    content,
    phrases.map(phrase => phrase.query),
  );
  return selectPhraseMatches(
    phrases.flatMap(phrase => (matchesByQuery.get(phrase.query) ?? []).map(match => ({ ...match, ...phrase }))),
  );
}
