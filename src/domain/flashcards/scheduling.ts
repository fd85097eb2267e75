import { millisecondsInDay } from 'date-fns/constants';

export const REVIEW_RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewRating = (typeof REVIEW_RATINGS)[number];

export interface CardSchedule {
  ease: number;
  intervalDays: number;
  /** Epoch milliseconds. */
  dueAt: number;
  reps: number;
  lapses: number;
}

// Ease is calculated in whole percent, because 25 × 2.2 is 55.00000000000001 in floating point.
const MIN_EASE_PERCENT = 130;
const MAX_EASE_PERCENT = 300;
const EASE_DELTA_PERCENT: Record<ReviewRating, number> = { again: -20, hard: -15, good: 0, easy: 15 };
const HARD_FACTOR_PERCENT = 120;
const EASY_BONUS_PERCENT = 130;
const MAX_INTERVAL_DAYS = 36_500;

export function createSchedule(now: number): CardSchedule {
  return { ease: 2.5, intervalDays: 1, dueAt: now, reps: 0, lapses: 0 };
}

export function calculateNextInterval({ ease, intervalDays }: CardSchedule, rating: ReviewRating): number {
  const easePercent = Math.round(ease * 100);
  const exactInterval = {
    again: 1,
    hard: (intervalDays * HARD_FACTOR_PERCENT) / 100,
    good: (intervalDays * easePercent) / 100,
    easy: (intervalDays * easePercent * EASY_BONUS_PERCENT) / 10_000,
  }[rating];
  return Math.min(Math.ceil(exactInterval), MAX_INTERVAL_DAYS);
}

export function applyRating(schedule: CardSchedule, rating: ReviewRating, now: number): CardSchedule {
  const intervalDays = calculateNextInterval(schedule, rating);
  const easePercent = Math.round(schedule.ease * 100) + EASE_DELTA_PERCENT[rating];
  return {
    ease: Math.min(MAX_EASE_PERCENT, Math.max(MIN_EASE_PERCENT, easePercent)) / 100,
    intervalDays,
    dueAt: now + intervalDays * millisecondsInDay,
    reps: schedule.reps + 1,
    lapses: schedule.lapses + (rating === 'again' ? 1 : 0),
  };
}
