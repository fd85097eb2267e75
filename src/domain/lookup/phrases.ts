/** Returns the query for consecutive words of a text. "a pesar del" contains the expression "a pesar de". */
export function createPhraseQuery(phrase: string): string {
  return phrase.toLowerCase().replace(/ (a|de)l$/, ' $1');
}
