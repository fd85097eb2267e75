import type { PartOfSpeech } from '../lexicon';

export const LEMMA_TAG = 'lemma';
export const MAX_QUERY_LENGTH = 80;

/** The fields of an entry that analysis and ranking read. */
export interface LookupEntry {
  id: string;
  lemma: string;
  pos: PartOfSpeech;
  frequencyRank: number;
}

/** A row of the form index with its entry. */
export interface IndexedForm<TEntry extends LookupEntry = LookupEntry> {
  form: string;
  tag: string;
  entry: TEntry;
}

export interface Analysis {
  /** The correctly accented spelling of the whole query under this analysis. */
  spelling: string;
  tag: string;
  /** True if the query contains a pronoun that agrees with the verb's subject. */
  isReflexive?: boolean;
}

/** One hypothesis about a query: the index key to read, and the test that a row under that key must pass. */
export interface Candidate {
  searchKey: string;
  /** A derived candidate applies only if nothing else matches exactly, so that "bonito" is not a small "bono". */
  isDerived?: boolean;
  analyze: (indexedForm: IndexedForm) => Analysis | null;
}

export interface LookupMatch<TEntry extends LookupEntry> {
  entry: TEntry;
  /** The correctly accented spelling of the query. */
  form: string;
  /** Empty if the query is the lemma itself. */
  tags: string[];
  /** False if the query differs from form in accents or ñ. */
  isExact: boolean;
}
