/** The front of the card: the Spanish word, its meaning, its sound, or its example with a gap to type. */
export const FLASHCARD_MODES = ['spanish', 'meaning', 'listening', 'cloze'] as const;
export type FlashcardMode = (typeof FLASHCARD_MODES)[number];
