import { uniq } from 'es-toolkit';
import type { FormIndex } from '../lexicon/formIndex';

function swapSubjunctiveMarker(word: string, formIndex: FormIndex): string {
  const tags = formIndex.findExactMatches(word.toLowerCase()).flatMap(match => match.tags);
  if (tags.some(tag => tag.startsWith('subjRa.'))) return word.replace(/ra(s|mos|is|n)?$/, 'se$1');
  return tags.some(tag => tag.startsWith('subjSe.')) ? word.replace(/se(s|mos|is|n)?$/, 'ra$1') : word;
}

/** Adds the -se form of each -ra imperfect subjunctive and the reverse, because the two are interchangeable. */
export function addSubjunctiveVariants(answers: string[], formIndex: FormIndex): string[] {
  const variants = answers.map(answer => answer.replace(/\p{L}+/gu, word => swapSubjunctiveMarker(word, formIndex)));
  return uniq([...answers, ...variants]);
}
