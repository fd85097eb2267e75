import { splitFirstWord } from '../text';

export interface VerbLemma {
  infinitive: string;
  isPronominal: boolean;
  /** The fixed words of an expression, with a leading space: " cuenta" in "darse cuenta". */
  complement: string;
}

export function parseVerbLemma(lemma: string): VerbLemma {
  const [verb, complement] = splitFirstWord(lemma);
  const isPronominal = verb.endsWith('se');
  return { infinitive: isPronominal ? verb.slice(0, -2) : verb, isPronominal, complement };
}
