import { GAP_MARKER } from '../exercises/types';
import { parseMarkup } from '../markup';

/** The front of the card: the Spanish word, its meaning, its sound, or its sentence with a gap to type. */
export const FLASHCARD_MODES = ['spanish', 'meaning', 'listening', 'cloze'] as const;
export type FlashcardMode = (typeof FLASHCARD_MODES)[number];

/** Replaces the marked target form of a sentence with a gap. */
export function createCloze(markedSentence: string): { prompt: string; answer: string } {
  const segments = parseMarkup(markedSentence);
  return {
    prompt: segments.map(({ text, style }) => (style === 'emphasis' ? GAP_MARKER : text)).join(''),
    answer: segments.find(({ style }) => style === 'emphasis')?.text ?? '',
  };
}
