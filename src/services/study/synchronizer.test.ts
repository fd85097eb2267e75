import { range } from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';

import { createCredentials, startRuntime } from '../../../test/services';
import { createEvents, RATED_GOOD, WORD_SAVED } from '../../../test/studyEvents';
import type { ApiSchemas } from '../../api/types';
import { queryCount } from '../../database/queryCount';
import { getLocalValue, setLocalValue } from '../../database/user/localValues';
import { countUnsyncedEvents } from '../../database/user/studyEvents';
import { listWordBookItems } from '../../database/user/wordBook';
import type { StudyEventData } from '../../domain/study/events';
import { completeSignIn, signOut } from '../account/accountActions';

const PULL_PAGE_SIZE = 4;

/** A phone signed in to the account whose server-side log is serverLog. */
async function connectPhone(serverLog: ApiSchemas['PulledEvent'][], clockOffsetDays = 0) {
  const { runtime, mockApi, controls } = await startRuntime({ clockOffsetDays });
  const network = { losesResponse: false, beforeResponse: async () => {} };
  mockApi.onPost('/sync').reply(async config => {
    const { cursor, events } = JSON.parse(config.data as string) as ApiSchemas['SyncRequest'];
    for (const event of events) {
      if (!serverLog.some(({ id }) => id === event.id)) serverLog.push({ ...event, sequence: serverLog.length + 1 });
    }
    await network.beforeResponse();
    const endIndex = cursor + PULL_PAGE_SIZE;
    return network.losesResponse
      ? [504]
      : [200, { events: serverLog.slice(cursor, endIndex), has_more: serverLog.length > endIndex }];
  });
  await completeSignIn(runtime, createCredentials());
  return { ...runtime, network, controls };
}

function createServerLog(eventData: object[]): ApiSchemas['PulledEvent'][] {
  return eventData.map((data, index) => ({
    id: String(index),
    sequence: index + 1,
    subject_id: 'w00001',
    occurred_at: 0,
    data: JSON.stringify(data),
  }));
}

const operationArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  entryId: fc.constantFrom('w00001', 'w00002', 'w00003'),
  action: fc.constantFrom<StudyEventData | 'sync' | 'syncWithLostResponse'>(
    WORD_SAVED,
    RATED_GOOD,
    { type: 'wordRated', rating: 'again' },
    { type: 'wordDeleted' },
    'sync',
    'syncWithLostResponse',
  ),
});

it('converges without losing a review after offline edits, lost responses and a wrong clock', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 50 }),
    async operations => {
      const serverLog: ApiSchemas['PulledEvent'][] = [];
      const phones = [await connectPhone(serverLog), await connectPhone(serverLog, -400)] as const;

      for (const { phoneIndex, entryId, action } of operations) {
        const phone = phones[phoneIndex]!;
        phone.network.losesResponse = action === 'syncWithLostResponse';
        if (typeof action === 'string') await Promise.allSettled([phone.synchronizer.syncEvents()]);
        else await phone.studyLog.appendEvents(createEvents(entryId, action));
        phone.network.losesResponse = false;
      }
      for (const phone of [...phones, ...phones]) await phone.synchronizer.syncEvents();

      const expectedReviewCount = operations.filter(
        ({ action }) => typeof action !== 'string' && action.type === 'wordRated',
      ).length;
      expect(await listWordBookItems(phones[0].userDatabase).then(items => new Set(items))).toEqual(
        new Set(await listWordBookItems(phones[1].userDatabase)),
      );
      for (const { userDatabase } of phones) {
        expect(await queryCount(userDatabase, sql`FROM study_event WHERE type = 'wordRated'`)).toBe(
          expectedReviewCount,
        );
      }
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 100 });
});

it('pushes more events than fit in one request', async () => {
  const phone = await connectPhone([]);
  await phone.studyLog.appendEvents(range(260).flatMap(index => createEvents(`w${index}`, WORD_SAVED)));

  await phone.synchronizer.syncEvents();

  expect(await countUnsyncedEvents(phone.userDatabase)).toBe(0);
});

it('applies the known events of a log written by a newer release', async () => {
  const phone = await connectPhone(createServerLog([{ type: 'wordPinned' }, WORD_SAVED]));

  await phone.synchronizer.syncEvents();

  expect(await listWordBookItems(phone.userDatabase)).toHaveLength(1);
});

it('discards a page that arrives after sign-out', async () => {
  const phone = await connectPhone([]);
  await phone.studyLog.appendEvents(createEvents('w00001', WORD_SAVED));
  phone.network.beforeResponse = () => signOut(phone);

  await phone.synchronizer.syncEvents();

  expect(await listWordBookItems(phone.userDatabase)).toEqual([]);
});

it('applies the pages that arrived before a sync failed', async () => {
  const phone = await connectPhone(createServerLog([WORD_SAVED, ...range(5).map(() => RATED_GOOD)]));
  let responseCount = 0;
  phone.network.beforeResponse = async () => void (phone.network.losesResponse = ++responseCount === 2);

  await expect(phone.synchronizer.syncEvents()).rejects.toThrow('504');

  expect(await listWordBookItems(phone.userDatabase)).toMatchObject([{ reps: 3 }]);
});

describe("today's plan", () => {
  const PLAN = { signature: 'today', steps: [] };

  it('is discarded when history from another phone arrives', async () => {
    const phone = await connectPhone(createServerLog([WORD_SAVED]));
    await setLocalValue(phone.userDatabase, 'dailyPlan', PLAN);

    await phone.synchronizer.syncEvents();

    expect(await getLocalValue(phone.userDatabase, 'dailyPlan')).toBeNull();
  });

  it('is kept when the phone uploads its own history', async () => {
    const phone = await connectPhone([], -3);
    await phone.studyLog.appendEvents(createEvents('w00001', WORD_SAVED));
    phone.controls.mergeValue({ clockOffsetDays: 0 });
    await setLocalValue(phone.userDatabase, 'dailyPlan', PLAN);

    await phone.synchronizer.syncEvents();

    expect(await getLocalValue(phone.userDatabase, 'dailyPlan')).toEqual(PLAN);
  });
});
