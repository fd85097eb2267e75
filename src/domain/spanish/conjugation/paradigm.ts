import { appendUnstressedSuffix, findStressedVowelIndex, prependUnstressedPrefix, spellWithStress } from '../stress';
import { removeStressMarks } from '../text';
import { IRREGULAR_MODELS, type VerbModel } from './irregularModels';
import { getRaisedStem, getStressedStem, inflectStem, joinEnding } from './stems';
import { SIMPLE_TENSES, STEM_CHANGES, type Paradigm, type SimpleTense, type VerbInflection } from './types';

// Every stressed ending carries an accent here; joinEnding removes the ones that are not written.
const AR_ENDINGS = {
  pres: ['o', 'as', 'a', 'ámos', 'áis', 'an'],
  pret: ['é', 'áste', 'ó', 'ámos', 'ásteis', 'áron'],
  impf: ['ába', 'ábas', 'ába', 'ábamos', 'ábais', 'ában'],
  subj: ['e', 'es', 'e', 'émos', 'éis', 'en'],
  gerund: 'ándo',
  participle: 'ádo',
};
const ER_ENDINGS = {
  pres: ['o', 'es', 'e', 'émos', 'éis', 'en'],
  pret: ['í', 'íste', 'ió', 'ímos', 'ísteis', 'iéron'],
  impf: ['ía', 'ías', 'ía', 'íamos', 'íais', 'ían'],
  subj: ['a', 'as', 'a', 'ámos', 'áis', 'an'],
  gerund: 'iéndo',
  participle: 'ído',
};
const IR_ENDINGS = { ...ER_ENDINGS, pres: ['o', 'es', 'e', 'ímos', 'ís', 'en'] };
const STRONG_PRETERITE_ENDINGS = ['e', 'iste', 'o', 'imos', 'isteis', 'ieron'];
const FUTURE_ENDINGS = ['é', 'ás', 'á', 'emos', 'éis', 'án'];
const CONDITIONAL_ENDINGS = ER_ENDINGS.impf;
const PERSON_SUFFIXES = ['', 's', '', 'mos', 'is', 'n'];

function getRegularEndings(infinitive: string): typeof AR_ENDINGS {
  if (infinitive.endsWith('ar')) return AR_ENDINGS;
  return infinitive.endsWith('er') ? ER_ENDINGS : IR_ENDINGS;
}

function isStressedEnding(ending: string): boolean {
  return /[áéíó]/.test(ending);
}

function buildStrongPreterite(stem: string): string[] {
  return STRONG_PRETERITE_ENDINGS.map(ending => (stem + ending).replace(/co$/, 'zo').replace(/jieron$/, 'jeron'));
}

function buildImperfectSubjunctive(thirdPluralPreterite: string, marker: 'ra' | 'se'): string[] {
  const firstSingular = thirdPluralPreterite.replace(/ron$/, marker);
  return PERSON_SUFFIXES.map(suffix => appendUnstressedSuffix(firstSingular, suffix));
}

function buildModelParadigm(infinitive: string, model: VerbModel): Paradigm {
  const { stemChange, subjunctiveStem, strongPreteriteStem } = model;
  const endings = getRegularEndings(infinitive);
  const stem = infinitive.slice(0, -2);
  const stressedStem = getStressedStem(stem, stemChange);
  const raisedStem = getRaisedStem(infinitive, stemChange);
  const futureStem = model.futureStem ?? removeStressMarks(infinitive);
  const getListedTense = (tense: SimpleTense): string[] | undefined => model.tenses?.[tense]?.split(' ');

  const pres =
    getListedTense('pres') ??
    endings.pres.map(ending =>
      subjunctiveStem && ending === 'o'
        ? subjunctiveStem + ending
        : inflectStem(infinitive, isStressedEnding(ending) ? stem : stressedStem, ending),
    );
  const subj =
    getListedTense('subj') ??
    endings.subj.map(ending =>
      subjunctiveStem
        ? joinEnding(subjunctiveStem, ending)
        : inflectStem(infinitive, isStressedEnding(ending) ? raisedStem : stressedStem, ending),
    );
  const pret =
    getListedTense('pret') ??
    (strongPreteriteStem
      ? buildStrongPreterite(strongPreteriteStem)
      : endings.pret.map(ending => inflectStem(infinitive, ending.startsWith('i') ? raisedStem : stem, ending)));
  const [, , thirdSingularPresent = ''] = pres;
  const [, , , , , thirdPluralPreterite = ''] = pret;
  const [, , ustedForm = '', nosotrosForm = '', , ustedesForm = ''] = subj;
  const vosotrosForm = spellWithStress(infinitive.replace(/r$/, 'd'), findStressedVowelIndex(infinitive));
  const tuForm = model.informalImperative ?? thirdSingularPresent;

  return {
    pres,
    pret,
    impf: getListedTense('impf') ?? endings.impf.map(ending => joinEnding(stem, ending)),
    fut: FUTURE_ENDINGS.map(ending => futureStem + ending),
    cond: CONDITIONAL_ENDINGS.map(ending => futureStem + ending),
    subj,
    subjRa: buildImperfectSubjunctive(thirdPluralPreterite, 'ra'),
    subjSe: buildImperfectSubjunctive(thirdPluralPreterite, 'se'),
    imp: getListedTense('imp') ?? ['', tuForm, ustedForm, nosotrosForm, vosotrosForm, ustedesForm],
    gerund: model.gerund ?? joinEnding(raisedStem, endings.gerund),
    participles: [model.participle ?? joinEnding(stem, endings.participle)],
  };
}

function addPrefix(prefix: string, paradigm: Paradigm): Paradigm {
  const prefixForm = (form: string): string => form && prependUnstressedPrefix(prefix, form);
  const prefixedParadigm = {
    ...paradigm,
    gerund: prefixForm(paradigm.gerund),
    participles: paradigm.participles.map(prefixForm),
  };
  for (const tense of SIMPLE_TENSES) prefixedParadigm[tense] = paradigm[tense].map(prefixForm);
  return prefixedParadigm;
}

function buildClassParadigm(infinitive: string, conjugationClass: string | undefined): Paradigm {
  const stemChange = STEM_CHANGES.find(change => change === conjugationClass);
  if (conjugationClass === undefined || stemChange) return buildModelParadigm(infinitive, { stemChange });

  const model = IRREGULAR_MODELS[conjugationClass];
  if (!model || !infinitive.endsWith(conjugationClass)) {
    throw new RangeError(
      `conjugationClass must be a stem change or a model that "${infinitive}" ends with; received "${conjugationClass}"`,
    );
  }
  const prefix = infinitive.slice(0, -conjugationClass.length);
  const paradigm = buildModelParadigm(conjugationClass, model);
  return prefix ? addPrefix(prefix, paradigm) : paradigm;
}

/** Returns every simple form of a one-word, non-pronominal infinitive, ignoring inflection.defective. */
export function buildParadigm(infinitive: string, inflection: VerbInflection): Paradigm {
  const paradigm = buildClassParadigm(infinitive, inflection.conjugationClass);
  return { ...paradigm, participles: inflection.participles ?? paradigm.participles };
}

export const HABER = buildParadigm('haber', { conjugationClass: 'haber' });
