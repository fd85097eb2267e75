import type { SimpleTense, StemChange } from './types';

export interface VerbModel {
  stemChange?: StemChange;
  /** The stem of the first person singular present and of the whole present subjunctive. */
  subjunctiveStem?: string;
  /** The stem of a preterite with unstressed endings: tuve, tuvo. */
  strongPreteriteStem?: string;
  futureStem?: string;
  informalImperative?: string;
  gerund?: string;
  participle?: string;
  /** Tenses that no stem predicts, as six space-separated forms. */
  tenses?: Partial<Record<SimpleTense, string>>;
}

/** A verb that ends with a model's key conjugates like it: mantener like tener, producir like ducir. */
export const IRREGULAR_MODELS: Record<string, VerbModel> = {
  andar: { strongPreteriteStem: 'anduv' },
  asir: { subjunctiveStem: 'asg' },
  bendecir: { stemChange: 'i', subjunctiveStem: 'bendig', strongPreteriteStem: 'bendij' },
  caber: { subjunctiveStem: 'quep', strongPreteriteStem: 'cup', futureStem: 'cabr' },
  caer: { subjunctiveStem: 'caig' },
  cocer: {
    stemChange: 'ue',
    tenses: { pres: 'cuezo cueces cuece cocemos cocéis cuecen', subj: 'cueza cuezas cueza cozamos cozáis cuezan' },
  },
  contradecir: {
    stemChange: 'i',
    subjunctiveStem: 'contradig',
    strongPreteriteStem: 'contradij',
    futureStem: 'contradir',
    participle: 'contradicho',
  },
  dar: {
    tenses: {
      pres: 'doy das da damos dais dan',
      pret: 'di diste dio dimos disteis dieron',
      subj: 'dé des dé demos deis den',
    },
  },
  decir: {
    stemChange: 'i',
    subjunctiveStem: 'dig',
    strongPreteriteStem: 'dij',
    futureStem: 'dir',
    informalImperative: 'di',
    participle: 'dicho',
  },
  discernir: {
    gerund: 'discerniendo',
    tenses: {
      pres: 'discierno disciernes discierne discernimos discernís disciernen',
      subj: 'discierna disciernas discierna discernamos discernáis disciernan',
    },
  },
  concernir: {
    gerund: 'concerniendo',
    tenses: {
      pres: 'concierno conciernes concierne concernimos concernís conciernen',
      subj: 'concierna conciernas concierna concernamos concernáis conciernan',
    },
  },
  ducir: { strongPreteriteStem: 'duj' },
  estar: {
    strongPreteriteStem: 'estuv',
    tenses: { pres: 'estoy estás está estamos estáis están', subj: 'esté estés esté estemos estéis estén' },
  },
  haber: {
    subjunctiveStem: 'hay',
    strongPreteriteStem: 'hub',
    futureStem: 'habr',
    tenses: { pres: 'he has ha hemos habéis han' },
  },
  hacer: {
    subjunctiveStem: 'hag',
    strongPreteriteStem: 'hic',
    futureStem: 'har',
    informalImperative: 'haz',
    participle: 'hecho',
  },
  ir: {
    subjunctiveStem: 'vay',
    gerund: 'yendo',
    tenses: {
      pres: 'voy vas va vamos vais van',
      pret: 'fui fuiste fue fuimos fuisteis fueron',
      impf: 'iba ibas iba íbamos ibais iban',
      imp: ' ve vaya vamos id vayan',
    },
  },
  maldecir: { stemChange: 'i', subjunctiveStem: 'maldig', strongPreteriteStem: 'maldij' },
  mecer: { subjunctiveStem: 'mez' },
  oír: { subjunctiveStem: 'oig', tenses: { pres: 'oigo oyes oye oímos oís oyen' } },
  poder: { stemChange: 'ue', strongPreteriteStem: 'pud', futureStem: 'podr', gerund: 'pudiendo' },
  poner: {
    subjunctiveStem: 'pong',
    strongPreteriteStem: 'pus',
    futureStem: 'pondr',
    informalImperative: 'pon',
    participle: 'puesto',
  },
  predecir: { stemChange: 'i', subjunctiveStem: 'predig', strongPreteriteStem: 'predij', participle: 'predicho' },
  querer: { stemChange: 'ie', strongPreteriteStem: 'quis', futureStem: 'querr' },
  reír: {
    gerund: 'riendo',
    tenses: {
      pres: 'río ríes ríe reímos reís ríen',
      pret: 'reí reíste rio reímos reísteis rieron',
      subj: 'ría rías ría riamos riais rían',
    },
  },
  saber: {
    subjunctiveStem: 'sep',
    strongPreteriteStem: 'sup',
    futureStem: 'sabr',
    tenses: { pres: 'sé sabes sabe sabemos sabéis saben' },
  },
  salir: { subjunctiveStem: 'salg', futureStem: 'saldr', informalImperative: 'sal' },
  satisfacer: {
    subjunctiveStem: 'satisfag',
    strongPreteriteStem: 'satisfic',
    futureStem: 'satisfar',
    participle: 'satisfecho',
  },
  ser: {
    subjunctiveStem: 'se',
    informalImperative: 'sé',
    tenses: {
      pres: 'soy eres es somos sois son',
      pret: 'fui fuiste fue fuimos fuisteis fueron',
      impf: 'era eras era éramos erais eran',
    },
  },
  tener: {
    stemChange: 'ie',
    subjunctiveStem: 'teng',
    strongPreteriteStem: 'tuv',
    futureStem: 'tendr',
    informalImperative: 'ten',
  },
  traer: { subjunctiveStem: 'traig', strongPreteriteStem: 'traj' },
  valer: { subjunctiveStem: 'valg', futureStem: 'valdr' },
  venir: {
    stemChange: 'ie',
    subjunctiveStem: 'veng',
    strongPreteriteStem: 'vin',
    futureStem: 'vendr',
    informalImperative: 'ven',
  },
  ver: { subjunctiveStem: 've', participle: 'visto', tenses: { impf: 'veía veías veía veíamos veíais veían' } },
};
