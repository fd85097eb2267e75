import sql, { type Sql } from 'sql-template-tag';
import type { Writing } from '../../domain/exams/attempt';
import type { PlanStep } from '../../domain/plan/types';
import { queryJson } from '../queryJson';
import type { SqlDatabase } from '../types';

export interface UnsentTurn {
  /** The draft is obsolete once the conversation has an exchange at this index. */
  exchangeIndex: number;
  text: string;
}

export interface PracticeDraft {
  writing: Writing;
  isSubmitted: boolean;
}

/** Small values that stay on this phone. */
export interface LocalValues {
  ownerAccountId: string;
  syncCursor: number;
  /** The server sequence up to which pulled events are reflected in the projections. */
  projectedSequence: number;
  /** True from pulling another phone's events of earlier days until they have been projected. */
  isPlanOutdated: boolean;
  dailyPlan: { signature: string; steps: PlanStep[] } | null;
  [key: `sentenceIndex:${string}`]: number;
  [key: `positionMs:${string}`]: number;
  [key: `remainingSeconds:${string}`]: number;
  [key: `playCount:${string}`]: number;
  [key: `drafts:${string}`]: Partial<Record<string, Writing>>;
  [key: `practiceDraft:${string}`]: PracticeDraft;
  [key: `notes:${string}`]: string;
  [key: `unsentTurn:${string}`]: UnsentTurn;
}

export async function getLocalValue<TKey extends keyof LocalValues>(
  database: SqlDatabase,
  key: TKey,
): Promise<LocalValues[TKey] | null> {
  const [value] = await queryJson<LocalValues[TKey]>(database, sql`SELECT json FROM local_value WHERE key = ${key}`);
  return value ?? null;
}

export function buildSetLocalValueStatement<TKey extends keyof LocalValues>(key: TKey, value: LocalValues[TKey]): Sql {
  return sql`INSERT OR REPLACE INTO local_value (key, json) VALUES (${key}, ${JSON.stringify(value)})`;
}

export function setLocalValue<TKey extends keyof LocalValues>(
  database: SqlDatabase,
  key: TKey,
  value: LocalValues[TKey],
): Promise<void> {
  return database.executeBatch([buildSetLocalValueStatement(key, value)]);
}
