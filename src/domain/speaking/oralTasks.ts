import type { TranslatedText } from '../lessons';
import type { Level } from '../levels';

export type OralTaskKind =
  | 'introduction'
  | 'monologue'
  | 'interview'
  | 'photo'
  | 'rolePlay'
  | 'presentation'
  | 'conversation'
  | 'proposals'
  | 'speculation'
  | 'survey';

export interface OralTaskFormat {
  kind: OralTaskKind;
  minMinutes: number;
  maxMinutes: number;
  /** This task's share of the level's preparation time; 0 for an unprepared task. */
  preparationMinutes: number;
  /** True if the candidate speaks at length before the examiner asks anything. */
  startsWithMonologue: boolean;
}

/** The oral tasks of each level in exam order. */
export const ORAL_TASK_FORMATS: Record<Level, OralTaskFormat[]> = {
  A1: [
    { kind: 'introduction', minMinutes: 1, maxMinutes: 2, preparationMinutes: 4, startsWithMonologue: true },
    { kind: 'monologue', minMinutes: 2, maxMinutes: 3, preparationMinutes: 6, startsWithMonologue: true },
    { kind: 'interview', minMinutes: 3, maxMinutes: 4, preparationMinutes: 0, startsWithMonologue: false },
  ],
  A2: [
    { kind: 'monologue', minMinutes: 2, maxMinutes: 3, preparationMinutes: 5, startsWithMonologue: true },
    { kind: 'photo', minMinutes: 2, maxMinutes: 3, preparationMinutes: 4, startsWithMonologue: true },
    { kind: 'rolePlay', minMinutes: 3, maxMinutes: 4, preparationMinutes: 3, startsWithMonologue: false },
  ],
  B1: [
    { kind: 'presentation', minMinutes: 2, maxMinutes: 3, preparationMinutes: 15, startsWithMonologue: true },
    { kind: 'conversation', minMinutes: 3, maxMinutes: 4, preparationMinutes: 0, startsWithMonologue: false },
    { kind: 'photo', minMinutes: 2, maxMinutes: 3, preparationMinutes: 0, startsWithMonologue: true },
    { kind: 'rolePlay', minMinutes: 2, maxMinutes: 3, preparationMinutes: 0, startsWithMonologue: false },
  ],
  B2: [
    { kind: 'proposals', minMinutes: 6, maxMinutes: 7, preparationMinutes: 12, startsWithMonologue: true },
    { kind: 'speculation', minMinutes: 5, maxMinutes: 6, preparationMinutes: 8, startsWithMonologue: true },
    { kind: 'survey', minMinutes: 3, maxMinutes: 4, preparationMinutes: 0, startsWithMonologue: false },
  ],
};

export interface Chart {
  title: string;
  bars: { label: string; percent: number }[];
}

export interface OralCardSummary {
  id: string;
  level: Level;
  /** One-based index into the level's ORAL_TASK_FORMATS. */
  taskNumber: number;
  titleEs: string;
  titleZh: string;
}

export interface OralCard extends OralCardSummary {
  instructions: TranslatedText;
  prompts: TranslatedText[];
  scene?: { image: string; description: string };
  chart?: Chart;
  examinerQuestions: string[];
  modelAnswer: string;
}

export function getOralTaskFormat({
  level,
  taskNumber,
}: Pick<OralCardSummary, 'level' | 'taskNumber'>): OralTaskFormat {
  const format = ORAL_TASK_FORMATS[level][taskNumber - 1];
  if (!format) throw new RangeError(`level ${level} has no oral task with taskNumber ${taskNumber}`);
  return format;
}
