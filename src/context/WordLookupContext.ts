import type { PhraseMatch } from '../database/content/lookup';
import { createRequiredContext } from './createRequiredContext';

export interface WordSelection {
  /** Distinguishes two components that show the same text. */
  textId: string;
  text: string;
  startIndex: number;
  endIndex: number;
  /** The distance of the tap from the top of the window. */
  pageY: number;
}

export interface WordLookup {
  selection: WordSelection | null;
  /** Undefined while loading. */
  matches: PhraseMatch[] | undefined;
  selectWord: (selection: WordSelection | null) => void;
}

export const [WordLookupContext, useWordLookup] = createRequiredContext<WordLookup>('WordLookupContext');
