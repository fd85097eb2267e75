import type { DefectiveKind, Person, Tense } from './types';

const HABITUAL_TENSES: Tense[] = ['pres', 'impf', 'subj', 'subjRa', 'subjSe'];

export function isFormInUse(defective: DefectiveKind | undefined, tense: Tense, person: Person): boolean {
  if (tense === 'imp' && (defective || person === '1sg')) return false;
  if (defective === 'impersonal') return person === '3sg';
  if (defective === 'thirdPerson') return person === '3sg' || person === '3pl';
  return defective !== 'habitual' || HABITUAL_TENSES.includes(tense);
}
