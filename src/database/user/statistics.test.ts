import { startRuntime } from '../../../test/services';
import { createEvents, RATED_GOOD, WORD_SAVED } from '../../../test/studyEvents';
import { createUndoEvents, type StudyEventData } from '../../domain/study/events';
import { getStudyDay } from '../../domain/studyDay';
import { StudyLog } from '../../services/study/studyLog';
import type { SqlDatabase } from '../types';
import { countStreakDays, getReviewAccuracy } from './statistics';
import { countDueItems } from './wordBook';

let database: SqlDatabase;

beforeEach(async () => {
  database = (await startRuntime()).runtime.userDatabase;
});

function appendEventsAt(localTime: string, ...eventData: StudyEventData[]) {
  return new StudyLog(database, { getTime: () => Date.parse(localTime) }).appendEvents(
    createEvents('w00001', ...eventData),
  );
}

it('includes a card rated at 23:30 with interval 1 in the reviews at 07:30', async () => {
  await appendEventsAt('2027-01-09T23:30', WORD_SAVED, { type: 'wordRated', rating: 'again' });

  expect(await countDueItems(database, getStudyDay(Date.parse('2027-01-10T07:30')))).toBe(1);
});

it.each([
  ['2027-01-02', 3],
  ['2027-01-03', 3],
  ['2027-01-04', 0],
])('on %s, a streak last extended on 2027-01-02 is %i', async (today, expectedDayCount) => {
  for (const day of ['2026-12-29', '2026-12-31', '2027-01-01', '2027-01-02'])
    await appendEventsAt(`${day}T12:00`, RATED_GOOD);

  expect(await countStreakDays(database, today)).toBe(expectedDayCount);
});

it('leaves an undone rating out of the accuracy', async () => {
  const eventIds = await appendEventsAt('2027-01-09T12:00', { type: 'wordRated', rating: 'again' });

  await appendEventsAt('2027-01-09T12:01', createUndoEvents('w00001', eventIds)[0]!.data, RATED_GOOD);

  expect(await getReviewAccuracy(database, '2027-01-09', 30)).toBe(1);
});
