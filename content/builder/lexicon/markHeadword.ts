import { createPhraseQuery } from '../../../src/domain/lookup/phrases';
import { tokenizeWords } from '../../../src/domain/spanish/text';
import type { FormIndex } from './formIndex';
import type { LexiconRow } from './schema';

/** Returns row.exampleEs with `**` around the first form of the headword, or null if it contains none. */
export function markHeadword(row: LexiconRow, formIndex: FormIndex): string | null {
  const sentence = row.exampleEs;
  const tokens = tokenizeWords(sentence);
  const lemmaWordCount = tokenizeWords(row.lemma).length;
  for (const [tokenIndex, { startIndex }] of tokens.entries()) {
    const endIndex = tokens[tokenIndex + lemmaWordCount - 1]?.endIndex;
    if (endIndex === undefined) break;
    const phrase = sentence.slice(startIndex, endIndex);
    if (formIndex.findExactMatches(createPhraseQuery(phrase)).some(match => match.entry === row)) {
      return `${sentence.slice(0, startIndex)}**${phrase}**${sentence.slice(endIndex)}`;
    }
  }
  return null;
}
