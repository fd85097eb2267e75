import { uniq } from 'es-toolkit';
import Papa from 'papaparse';
import type { Entry } from './lexicon';
import { stripMarkup } from './markup';

export const MAX_IMPORT_TERM_COUNT = 1000;

const SPANISH_TERM_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ]+(?:[ -][A-Za-zÀ-ÖØ-öø-ÿ]+)*/;

export function formatHeadword({ article, lemma }: Pick<Entry, 'article' | 'lemma'>): string {
  return article ? `${article} ${lemma}` : lemma;
}

/**
 * Returns CSV without a header row, which Anki would import as a card. The byte order mark makes Excel read UTF-8,
 * and escapeFormulae keeps a cell that starts with =, +, - or @ as text.
 */
export function createWordBookCsv(words: { entry: Entry; contextSentence: string | null }[]): string {
  const rows = words.map(({ entry, contextSentence }) => [
    formatHeadword(entry),
    entry.meaning,
    entry.ipa,
    stripMarkup(entry.exampleEs),
    entry.exampleZh,
    stripMarkup(contextSentence ?? ''),
    entry.level ?? '',
  ]);
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: true });
}

/** A spreadsheet row or quoted CSV row has its word in the first cell with letters. Any other line is a list of words. */
function splitLine(line: string): string[] {
  if (/\t|^\W*"/.test(line)) return [line];
  return line
    .replace(/\(.*?\)/g, '')
    .replace(/( [-–—=] |:).*/, '')
    .split(/[,;、]/);
}

/** Returns the Spanish words and phrases of a pasted list, without numbering, bullets and translations. */
export function parseWordList(text: string): string[] {
  const terms = text
    .normalize('NFKC')
    .replace(/\b(el\/la|los\/las) /g, '')
    .split(/[\r\n]+/)
    .flatMap(splitLine)
    .flatMap(part => SPANISH_TERM_PATTERN.exec(part)?.[0].toLowerCase() ?? []);
  return uniq(terms);
}

export function removeLeadingArticle(term: string): string {
  return term.replace(/^(el|la|los|las|un|una|unos|unas) /, '');
}
