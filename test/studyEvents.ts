import type { NewStudyEvent, StudyEvent, StudyEventData } from '../src/domain/study/events';

export const WORD_SAVED: StudyEventData = { type: 'wordSaved', level: 'A1', topic: 'travel' };
export const RATED_GOOD: StudyEventData = { type: 'wordRated', rating: 'good' };

/** Gives each event its index as id, and the time 0 unless it has one. */
export function createLog(events: (NewStudyEvent & { occurredAt?: number })[]): StudyEvent[] {
  return events.map((event, index) => ({ id: String(index), occurredAt: 0, ...event }));
}

export function createEvents(subjectId: string, ...eventData: StudyEventData[]): NewStudyEvent[] {
  return eventData.map(data => ({ subjectId, data }));
}

/** Ratings that take a new card to ease 2.5 and interval 4. */
export const RATINGS_TO_INTERVAL_4 = (['again', 'again', 'easy', 'easy', 'easy', 'again', 'easy'] as const).map(
  (rating): StudyEventData => ({ type: 'wordRated', rating }),
);
