import { partition, uniqBy } from 'es-toolkit';
import { listEntries } from '../../database/content/entries';
import { findSpanishMatchesOfEach } from '../../database/content/lookup';
import type { LocalSources } from '../../database/types';
import { listSavedEntryIds, listWordBookItems } from '../../database/user/wordBook';
import type { Entry } from '../../domain/lexicon';
import { joinSavedWords } from '../../domain/study/savedWords';
import { createWordBookCsv, removeLeadingArticle } from '../../domain/wordLists';

export interface ImportPreview {
  newWords: { term: string; entry: Entry }[];
  alreadySavedCount: number;
  unrecognizedTerms: string[];
}

export async function exportWordBook({ content, userDatabase }: LocalSources): Promise<string> {
  const items = await listWordBookItems(userDatabase);
  return createWordBookCsv(
    joinSavedWords(
      items,
      await listEntries(
        content,
        items.map(item => item.entryId),
      ),
    ),
  );
}

export async function previewImport({ content, userDatabase }: LocalSources, terms: string[]): Promise<ImportPreview> {
  const savedEntryIds = await listSavedEntryIds(userDatabase);
  const matchesByTerm = await findSpanishMatchesOfEach(content, terms);
  const matchesByBareTerm = await findSpanishMatchesOfEach(content, terms.map(removeLeadingArticle));
  const results = terms.map((term, index) => {
    // After an article, "la llama" is the noun and not a form of llamar.
    const nounMatch =
      term === removeLeadingArticle(term)
        ? undefined
        : matchesByBareTerm[index]?.find(match => match.entry.pos === 'noun');
    return { term, entry: (nounMatch ?? matchesByTerm[index]?.[0] ?? matchesByBareTerm[index]?.[0])?.entry };
  });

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
