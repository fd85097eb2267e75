export interface MarkupSegment {
  text: string;
  style: 'plain' | 'emphasis' | 'incorrect' | 'literal';
}

const MARKED_SEGMENT_PATTERN = /(\*\*.+?\*\*|~~.+?~~|`.+?`)/;

/** Parses the content's inline markup: `**target form**`, `~~incorrect text~~` and backticks around a non-word. */
export function parseMarkup(markup: string): MarkupSegment[] {
  return markup
    .split(MARKED_SEGMENT_PATTERN)
    .map((part, index): MarkupSegment => {
      // split() puts the captured, marked parts at the odd indexes.
      if (index % 2 === 0) return { text: part, style: 'plain' };
      if (part.startsWith('`')) return { text: part.slice(1, -1), style: 'literal' };
      return { text: part.slice(2, -2), style: part.startsWith('**') ? 'emphasis' : 'incorrect' };
    })
    .filter(segment => segment.text !== '');
}

export function stripMarkup(markup: string): string {
  return parseMarkup(markup)
    .map(segment => segment.text)
    .join('');
}

/** Returns the sentence of text that contains the range, with the range marked as its target form. */
export function markSentence(text: string, startIndex: number, endIndex: number): string {
  const sentenceBoundary = /(?<=[.?!…]»?)(?<!\b(?:Sra?|Sres|Srta|Dra?|D|Dña|Avda|Tel)\.) (?=[\p{Lu}¿¡«—])|\n/u;
  const before =
    text
      .slice(0, startIndex + 1)
      .split(sentenceBoundary)
      .at(-1)
      ?.slice(0, -1) ?? '';
  const after = text.slice(endIndex).split(sentenceBoundary)[0] ?? '';
  return `${before}**${text.slice(startIndex, endIndex)}**${after}`;
}
