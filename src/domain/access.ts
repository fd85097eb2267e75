import { millisecondsInDay } from 'date-fns/constants';
import type { Level } from './levels';

export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

export interface Entitlement {
  isPremium: boolean;
  plan: Plan | 'none';
  trialUsed: boolean;
  /** Epoch milliseconds. */
  expiresAt: number | null;
  /** True if the subscription was bought with another store account, and reaches this phone by sign-in only. */
  isFromAccount?: boolean;
}

export const FREE_ENTITLEMENT: Entitlement = { isPremium: false, plan: 'none', trialUsed: false, expiresAt: null };
export const FREE_LEVEL: Level = 'A1';

// A renewal cannot be confirmed offline, so a cached entitlement outlasts its expiry by this long.
const OFFLINE_GRACE_PERIOD_MS = 3 * millisecondsInDay;

export function hasPremiumAccess({ isPremium, expiresAt }: Entitlement, now: number): boolean {
  return isPremium && expiresAt !== null && now < expiresAt + OFFLINE_GRACE_PERIOD_MS;
}

export function canAccessLevel(level: Level, isPremium: boolean): boolean {
  return isPremium || level === FREE_LEVEL;
}
