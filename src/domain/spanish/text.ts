const UNACCENTED_VOWELS: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u', ü: 'u' };
const WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ]+/g;

export interface WordToken {
  word: string;
  startIndex: number;
  endIndex: number;
}

/** Removes acute accents and keeps ü and ñ, which change a consonant's sound. */
export function removeStressMarks(text: string): string {
  return text.replace(/[áéíóú]/g, vowel => UNACCENTED_VOWELS[vowel] ?? vowel);
}

/** Removes the diacritics of vowels. Keeps ñ so that "año" does not match "ano". */
export function removeAccents(text: string): string {
  return text.replace(/[áéíóúü]/g, vowel => UNACCENTED_VOWELS[vowel] ?? vowel);
}

/** Returns the index key of lower-case text: no diacritics, and n for ñ. */
export function createSearchKey(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(WORD_PATTERN), match => ({
    word: match[0],
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Normalizes typed or pasted text: full-width and decomposed characters, case, sentence punctuation and spacing. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[¿?¡!.,;:"«»“”‘’()[\]—–。、「」『』]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits "echar de menos" into "echar" and " de menos". The remainder keeps its leading space. */
export function splitFirstWord(text: string): [firstWord: string, remainder: string] {
  const spaceIndex = text.indexOf(' ');
  return spaceIndex === -1 ? [text, ''] : [text.slice(0, spaceIndex), text.slice(spaceIndex)];
}

export function removeLeadingArticle(text: string): string {
  return text.replace(/^(el|la|los|las|un|una|unos|unas|el\/la|los\/las) /, '');
}

/** Counts words as an examiner does: groups of letters or digits between spaces. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter(part => /[\p{L}\p{N}]/u.test(part)).length;
}

/** Returns true if one of texts contains searchText, ignoring case, accents and punctuation. */
export function containsSearchText(texts: string[], searchText: string): boolean {
  if (searchText === '') return true;
  const query = normalizeInput(searchText);
  // A typed n can stand for ñ, but a typed ñ never stands for n.
  const createKey = query.includes('ñ') ? removeAccents : createSearchKey;
  return createKey(normalizeInput(texts.join(' '))).includes(createKey(query));
}
