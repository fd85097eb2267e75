import { findStressedVowelIndex, spellWithStress } from '../stress';
import type { StemChange } from './types';

const STRESSED_STEM_RULES: Record<StemChange, (stem: string) => string> = {
  // adquirir changes i; a word cannot start with "ie" (yerro).
  ie: stem => stem.replace(/[ei]([^aeio]*)$/, 'ie$1').replace(/^ie/, 'ye'),
  // jugar changes u; avergonzar needs ü; a word cannot start with "ue" (huelo).
  ue: stem =>
    /go[^aeiou]*$/.test(stem)
      ? stem.replace(/o([^aeiou]*)$/, 'üe$1')
      : stem.replace(/[ou]([^aeiou]*)$/, 'ue$1').replace(/^(des)?ue/, '$1hue'),
  i: stem => stem.replace(/e([^aeio]*)$/, 'i$1'),
  í: stem => stem.replace(/i([^aeiou]*)$/, 'í$1'),
  ú: stem => stem.replace(/u([^aeiou]*)$/, 'ú$1'),
};

export function getStressedStem(stem: string, stemChange: StemChange | undefined): string {
  return stemChange ? STRESSED_STEM_RULES[stemChange](stem) : stem;
}

/** Returns the stem of sintió, pidamos and durmiendo. Only stem-changing -ir verbs raise their vowel. */
export function getRaisedStem(infinitive: string, stemChange: StemChange | undefined): string {
  const stem = infinitive.slice(0, -2);
  if (!infinitive.endsWith('ir')) return stem;
  if (stemChange === 'ue') return stem.replace(/o([^aeiou]*)$/, 'u$1');
  return stemChange === 'ie' || stemChange === 'i' ? STRESSED_STEM_RULES.i(stem) : stem;
}

function respellArStem(stem: string, ending: string): string {
  if (!/^[eé]/.test(ending)) return stem;
  return stem.replace(/gu$/, 'gü').replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/z$/, 'c');
}

function respellErIrStem(stem: string, ending: string): string {
  const needsY = /[^gq][uúü]$|gü$/.test(stem) && /^[aáeo]/.test(ending);
  if (needsY) return `${stem.replace(/ü$/, 'u')}y`;
  if (!/^[aáo]/.test(ending)) return stem;
  return stem
    .replace(/([aeiou]?)c$/, (_match, vowel: string) => (vowel ? `${vowel}zc` : 'z'))
    .replace(/g$/, 'j')
    .replace(/gu$/, 'g')
    .replace(/qu$/, 'c');
}

/** Joins a stem and an ending whose stressed vowel, if any, is accented. Redundant accents are removed. */
export function joinEnding(stem: string, ending: string): string {
  let word = stem + ending;
  if (/^i[éó]/.test(ending)) {
    // An unstressed i becomes y between vowels (leyó) and disappears after ñ or ll (gruñó).
    if (/[aeoü]$|[^gq]u$/.test(stem)) word = `${stem.replace(/ü$/, 'u')}y${ending.slice(1)}`;
    if (/(ñ|ll)$/.test(stem)) word = stem + ending.slice(1);
  }
  return spellWithStress(word, findStressedVowelIndex(word));
}

/** Like joinEnding, with the consonant changes that the infinitive predicts: busqué, cojo, conozco, huyo. */
export function inflectStem(infinitive: string, stem: string, ending: string): string {
  const respellStem = infinitive.endsWith('ar') ? respellArStem : respellErIrStem;
  return joinEnding(respellStem(stem, ending), ending);
}
