import { listPhrasesAt } from '../../../src/domain/lookup/phrases';
import { tokenizeWords, type WordToken } from '../../../src/domain/spanish/text';
import type { FormIndex } from '../lexicon/formIndex';
import type { Sources } from '../loadSources';
import { locateWord } from '../sources/locateWord';
import type { SourceError } from '../sources/sourceError';
import { listSpanishTexts } from './listSpanishTexts';

const MID_SENTENCE_NAME_PATTERN = /(?<=[\p{Script=Latin},\d] )\p{Lu}\p{Script=Latin}+/gu;

const LETTERS_OR_ACRONYM_PATTERN = /^(.|ch|gu|ie|ll|qu|rr|ue|[A-Z]{2,5})$/;

function isResolved(text: string, token: WordToken, formIndex: FormIndex): boolean {
  const hasMatch = (query: string): boolean => formIndex.findExactMatches(query).length > 0;
  return (
    hasMatch(token.word.toLowerCase()) || listPhrasesAt(text, token.startIndex).some(phrase => hasMatch(phrase.query))
  );
}

/** Returns an error for each word that a tap in the app would not find. Names, acronyms and letters are exempt. */
export function findUnresolvedWords(sources: Sources, formIndex: FormIndex): SourceError[] {
  const texts = listSpanishTexts(sources);
  const names = new Set([
    ...sources.names,
    ...texts.flatMap(({ text }) => text.match(MID_SENTENCE_NAME_PATTERN) ?? []),
  ]);
  const isExempt = (word: string): boolean => names.has(word) || LETTERS_OR_ACRONYM_PATTERN.test(word);

  return texts.flatMap(({ text, location }) =>
    tokenizeWords(text)
      .filter(token => !isExempt(token.word) && !isResolved(text, token, formIndex))
      .map(({ word }) => ({ location: locateWord(location, word), message: `lookup cannot resolve "${word}"` })),
  );
}
