import type { WordRange } from '../../../src/domain/exams/formats';
import { countWords } from '../../../src/domain/spanish/text';

/** Returns one error message if the length of text is outside the range, otherwise none. */
export function checkWordCount(text: string, [minWordCount, maxWordCount]: WordRange): string[] {
  const wordCount = countWords(text);
  if (wordCount >= minWordCount && wordCount <= maxWordCount) return [];
  const excerpt = text.slice(0, 30).replace(/\s+/g, ' ');
  return [`"${excerpt}…" must have ${minWordCount}–${maxWordCount} words; found ${wordCount}`];
}
