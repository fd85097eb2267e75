import { sortBy, uniqBy } from 'es-toolkit';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { EntrySummary } from '../../domain/lexicon';
import { containsHanOrKana, normalizeEnglishSense, rankMeaningMatch } from '../../domain/lookup/meanings';
import { MAX_QUERY_LENGTH } from '../../domain/lookup/types';
import { listOneEditKeys } from '../../domain/lookup/typos';
import { createSearchKey, normalizeInput } from '../../domain/spanish/text';
import type { ContentSource } from '../types';
import { getSummaryColumns } from './columns';
import { findSpanishMatches, type EntryMatch } from './lookup';

const COMPLETION_LIMIT = 12;
const MEANING_MATCH_LIMIT = 30;
const MEANING_CANDIDATE_LIMIT = 300;
const SUGGESTION_LIMIT = 6;
const MIN_SUGGESTION_PREFIX_LENGTH = 2;

export interface DictionaryResults {
  /** Analyses of the query as a Spanish word or phrase. */
  matches: EntryMatch[];
  /** Lemmas that start with the query. */
  completions: EntrySummary[];
  meaningMatches: EntrySummary[];
  /** Words one typo away, then the nearest prefixes. Only given if the other lists are empty. */
  suggestions: EntrySummary[];
}

const NO_RESULTS: DictionaryResults = { matches: [], completions: [], meaningMatches: [], suggestions: [] };

/** Selects the rowids of the most frequent lemmas with a prefix. A range reads only the index; LIKE would scan. */
function selectPrefixRowIds(prefix: string, limit: number): Sql {
  return sql`SELECT rowid FROM dict_entry WHERE search_key >= ${prefix} AND search_key < ${`${prefix}\uffee`}
    ORDER BY frequency_rank LIMIT ${limit}`;
}

function findCompletions({ database, language }: ContentSource, query: string): Promise<EntrySummary[]> {
  return database.query(sql`
    SELECT ${getSummaryColumns(language)} FROM dict_entry
    WHERE rowid IN (${selectPrefixRowIds(createSearchKey(query), query.includes('ñ') ? -1 : COMPLETION_LIMIT)})
    ${query.includes('ñ') ? sql`AND substr(lemma, ${query.indexOf('ñ') + 1}, 1) = 'ñ'` : empty}
    ORDER BY frequency_rank LIMIT ${COMPLETION_LIMIT}`);
}

function findByEnglishMeaning({ database, language }: ContentSource, query: string): Promise<EntrySummary[]> {
  const sense = normalizeEnglishSense(query);
  // "!" follows the space in ASCII, so the range holds the sense and the phrases that start with it.
  return database.query(sql`
    SELECT ${getSummaryColumns(language)} FROM english_index JOIN dict_entry ON id = entry_id
    WHERE sense >= ${sense} AND sense < ${`${sense}!`}
    ORDER BY sense <> ${sense}, frequency_rank LIMIT ${COMPLETION_LIMIT}`);
}

async function findByHanOrKanaMeaning({ database, language }: ContentSource, query: string): Promise<EntrySummary[]> {
  const rows = await database.query<EntrySummary & { hant: string; hans: string; ja: string }>(sql`
    SELECT ${getSummaryColumns(language)}, meaning_hant AS hant, meaning_hans AS hans, meaning_ja AS ja FROM dict_entry
    WHERE id IN (
      SELECT entry_id FROM meaning_index WHERE instr(meanings, ${query})
      ORDER BY frequency_rank LIMIT ${MEANING_CANDIDATE_LIMIT}
    )
    ORDER BY frequency_rank`);
  // The same characters can mean something else in the other language (手紙), so the interface language ranks first.
  return sortBy(rows, [
    row => rankMeaningMatch(language === 'ja' ? [row.ja] : [row.hant, row.hans], query),
    row => Number(!row.meaning.includes(query)),
    row => rankMeaningMatch([row.hant, row.hans, row.ja], query),
  ]).slice(0, MEANING_MATCH_LIMIT);
}

function findSuggestions({ database, language }: ContentSource, query: string): Promise<EntrySummary[]> {
  const searchKey = createSearchKey(query);
  // There can be more keys than SQLite allows parameters. They contain only a–z, so they are safe as literals.
  const typoKeys = raw(
    listOneEditKeys(searchKey)
      .map(key => `'${key}'`)
      .join(', '),
  );
  const selections = [
    sql`SELECT dict_entry.rowid AS entry_rowid, tag <> 'lemma' AS distance
      FROM form_index JOIN dict_entry ON id = entry_id WHERE form_index.search_key IN (${typoKeys})`,
  ];
  for (let length = searchKey.length - 1; length >= MIN_SUGGESTION_PREFIX_LENGTH; length--) {
    const distance = raw(String(selections.length + 1));
    selections.push(
      sql`SELECT rowid, ${distance} FROM (${selectPrefixRowIds(searchKey.slice(0, length), SUGGESTION_LIMIT)})`,
    );
  }
  return database.query(sql`
    SELECT ${getSummaryColumns(language)} FROM (${join(selections, ' UNION ALL ')})
    CROSS JOIN dict_entry ON dict_entry.rowid = entry_rowid
    GROUP BY entry_rowid ORDER BY MIN(distance), frequency_rank LIMIT ${SUGGESTION_LIMIT}`);
}

/** Searches Spanish forms and the meanings in every language, with at most four statements. */
export async function searchDictionary(content: ContentSource, searchText: string): Promise<DictionaryResults> {
  const query = normalizeInput(searchText);
  if (query === '' || query.length > MAX_QUERY_LENGTH) return NO_RESULTS;
  if (containsHanOrKana(query)) return { ...NO_RESULTS, meaningMatches: await findByHanOrKanaMeaning(content, query) };

  const [matches, prefixEntries, englishEntries] = await Promise.all([
    findSpanishMatches(content, query),
    findCompletions(content, query),
    findByEnglishMeaning(content, query),
  ]);
  if (matches.length + prefixEntries.length + englishEntries.length === 0) {
    return { ...NO_RESULTS, suggestions: await findSuggestions(content, query) };
  }
  const isUnmatched = (entry: EntrySummary): boolean => !matches.some(match => match.entry.id === entry.id);
  const meaningMatches = uniqBy(englishEntries, entry => entry.id).filter(isUnmatched);
  const completions = prefixEntries.filter(
    entry => isUnmatched(entry) && !meaningMatches.some(({ id }) => id === entry.id),
  );
  return { matches, completions, meaningMatches, suggestions: [] };
}
