import { partition, uniqBy } from 'es-toolkit';
import { findSpanishMatchesOfEach } from '../../database/content/lookup';
import type { LocalSources } from '../../database/types';
import { listSavedEntryIds, listWordBookItems } from '../../database/user/wordBook';
import type { Entry } from '../../domain/lexicon';
import { createWordBookCsv } from '../../domain/wordLists';
import { loadSavedWords } from './savedWords';

export interface ImportPreview {
  newWords: { term: string; entry: Entry }[];
  alreadySavedCount: number;
  unrecognizedTerms: string[];
}

export async function exportWordBook({ content, userDatabase }: LocalSources): Promise<string> {
  return createWordBookCsv(await loadSavedWords(content, await listWordBookItems(userDatabase)));
}

export async function previewImport({ content, userDatabase }: LocalSources, terms: string[]): Promise<ImportPreview> {
  const savedEntryIds = await listSavedEntryIds(userDatabase);
  const matchesByTerm = await findSpanishMatchesOfEach(content, terms);
  const results = terms.map((term, index) => ({ term, entry: matchesByTerm[index]?.[0]?.entry }));

  const recognizedWords = uniqBy(
    results.flatMap(({ term, entry }) => (entry ? { term, entry } : [])),
    word => word.entry.id,
  );
  const [savedWords, newWords] = partition(recognizedWords, word => savedEntryIds.has(word.entry.id));
  return {
    newWords,
    alreadySavedCount: savedWords.length,
    unrecognizedTerms: results.filter(({ entry }) => !entry).map(({ term }) => term),
  };
}
