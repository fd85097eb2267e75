import { createEvents, createLog, RATED_GOOD, WORD_SAVED } from '../../../test/studyEvents';
import type { StudyEventData } from './events';
import { computeWordState } from './wordState';

function computeItem(...eventData: StudyEventData[]) {
  return computeWordState(createLog(createEvents('w00001', ...eventData))).item;
}

it('keeps the schedule when a second phone saves the same word', () => {
  expect(computeItem(WORD_SAVED, RATED_GOOD, WORD_SAVED)?.intervalDays).toBe(3);
});

it('keeps a word deleted when a late rating arrives', () => {
  expect(computeItem(WORD_SAVED, { type: 'wordDeleted' }, RATED_GOOD)).toBeNull();
});

it('restores the schedule when a deletion is undone', () => {
  expect(
    computeItem(WORD_SAVED, RATED_GOOD, { type: 'wordDeleted' }, { type: 'wordEventUndone', undoneEventId: '2' })
      ?.intervalDays,
  ).toBe(3);
});

it('starts a new schedule for a word saved after its deletion', () => {
  expect(computeItem(WORD_SAVED, RATED_GOOD, { type: 'wordDeleted' }, WORD_SAVED)?.reps).toBe(0);
});
