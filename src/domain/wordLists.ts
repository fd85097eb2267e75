import { uniq } from 'es-toolkit';
import Papa from 'papaparse';
import type { Entry } from './lexicon';
import { stripMarkup } from './markup';

export const MAX_IMPORT_TERM_COUNT = 1000;

const SPANISH_TERM_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ]+(?:[ -][A-Za-zÀ-ÖØ-öø-ÿ]+)*/g;
// Parentheses, a translation after the word, a feminine ending ("perro/a") and a dictionary abbreviation ("f.").
const ANNOTATION_PATTERN = /\(.*?\)|( [-–—=] |:)(?<=[a-zà-ÿ].*).*|(\/-?|, -)as?(?![a-zà-ÿ])| ([mfnv]|adj|adv)\./g;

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

/** In "casa 房子 perro 狗" both terms are Spanish. In "rojo 紅色 red" the last one is a translation. */
function parseListItem(item: string): string[] {
  const terms = item.match(SPANISH_TERM_PATTERN) ?? [];
  const endsWithTranslation =
    terms.length > 1 && /[\u3040-\u9fff][^\p{L}]*[a-z][a-z .]*$/u.test(item) && /^[^\p{L}]*[a-zà-ÿ]/u.test(item);
  return endsWithTranslation ? terms.slice(0, -1) : terms;
}

function parseLine(line: string): string[] {
  // A spreadsheet row or quoted CSV row has its word in the first cell with letters.
  const isTableRow = /\t|^\W*"/.test(line);
  const terms = isTableRow
    ? (line.match(SPANISH_TERM_PATTERN) ?? []).slice(0, 1)
    : line
        .replace(ANNOTATION_PATTERN, ',')
        .split(/[,;、/]/)
        .flatMap(parseListItem);
  return terms.length === 0 && /\p{L}/u.test(line) ? [line.trim()] : terms;
}

/**
 * Returns the Spanish words and phrases of a pasted list, without numbering, bullets and translations.
 * A line of other letters is returned whole, so that the preview lists it as unrecognized.
 */
export function parseWordList(text: string): string[] {
  const lines = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(el\/la |los\/las |[abc][12]\b)/g, '')
    .split(/[\r\n]+/);
  return uniq(lines.flatMap(parseLine));
}
