import type { Level } from '../levels';

export const RATED_TESTS = ['writing', 'speaking'] as const;
export type RatedTestName = (typeof RATED_TESTS)[number];

/** 3 is above the level, 2 meets it, 1 is below it, and 0 is blank, irrelevant or unintelligible. */
export const BANDS = [0, 1, 2, 3] as const;
export const MAX_BAND = 3;

export type Criterion =
  'overall' | 'languageUse' | 'taskFulfilment' | 'genre' | 'coherence' | 'fluency' | 'accuracy' | 'range';
export type CriterionValues = Partial<Record<Criterion, number>>;

interface RatingScale {
  criterionWeights: CriterionValues;
  taskWeights: number[];
}

// Analytic criteria share 60% and the holistic band has 40%. At A1 and A2 the analytic split is 66 to 34.
const BASIC_SPEAKING_WEIGHTS = { languageUse: 39.6, taskFulfilment: 20.4, overall: 40 };
const INDEPENDENT_SPEAKING_WEIGHTS = { coherence: 15, fluency: 15, accuracy: 15, range: 15, overall: 40 };
const INDEPENDENT_WRITING_SCALE = {
  criterionWeights: { genre: 15, coherence: 15, accuracy: 15, range: 15, overall: 40 },
  taskWeights: [50, 50],
};

export const RATING_SCALES: Record<Level, Record<RatedTestName, RatingScale>> = {
  A1: {
    writing: { criterionWeights: { overall: 100 }, taskWeights: [50, 50] },
    speaking: { criterionWeights: BASIC_SPEAKING_WEIGHTS, taskWeights: [20, 35, 45] },
  },
  A2: {
    writing: { criterionWeights: { languageUse: 66, taskFulfilment: 34 }, taskWeights: [50, 50] },
    speaking: { criterionWeights: BASIC_SPEAKING_WEIGHTS, taskWeights: [25, 25, 50] },
  },
  B1: {
    writing: INDEPENDENT_WRITING_SCALE,
    speaking: { criterionWeights: INDEPENDENT_SPEAKING_WEIGHTS, taskWeights: [1, 1, 1, 1] },
  },
  B2: {
    writing: INDEPENDENT_WRITING_SCALE,
    speaking: { criterionWeights: INDEPENDENT_SPEAKING_WEIGHTS, taskWeights: [1, 1, 1] },
  },
};

export function listCriteria(level: Level, test: RatedTestName): Criterion[] {
  return Object.keys(RATING_SCALES[level][test].criterionWeights) as Criterion[];
}
