import { tokenizeWords } from '../spanish/text';

const MAX_PHRASE_WORD_COUNT = 7;

export interface Phrase {
  query: string;
  startIndex: number;
  endIndex: number;
}

/** Returns the query for consecutive words of a text. "a pesar del" contains the expression "a pesar de". */
export function createPhraseQuery(phrase: string): string {
  return phrase.toLowerCase().replace(/ (a|de)l$/, ' $1');
}

/** Returns each run of words in sentence that covers characterIndex and crosses no punctuation, longest first. */
export function listPhrasesAt(sentence: string, characterIndex: number): Phrase[] {
  const tokens = tokenizeWords(sentence);
  const phrases: Phrase[] = [];
  for (const [firstTokenIndex, { startIndex }] of tokens.entries()) {
    if (startIndex > characterIndex) break;
    for (const { endIndex } of tokens.slice(firstTokenIndex, firstTokenIndex + MAX_PHRASE_WORD_COUNT)) {
      const text = sentence.slice(startIndex, endIndex);
      if (/[^\p{L} -]/u.test(text)) break;
      if (endIndex > characterIndex) phrases.push({ query: createPhraseQuery(text), startIndex, endIndex });
    }
  }
  return phrases.sort((left, right) => right.query.length - left.query.length);
}
