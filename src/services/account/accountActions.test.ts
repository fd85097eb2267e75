import { createCredentials, startRuntime } from '../../../test/services';
import { createEvents, WORD_SAVED } from '../../../test/studyEvents';
import { countUnsyncedEvents } from '../../database/user/studyEvents';
import { completeSignIn } from './accountActions';

async function signInWithGuestData() {
  const { runtime } = await startRuntime();
  await runtime.studyLog.appendEvents(createEvents('w00001', WORD_SAVED));
  await completeSignIn(runtime, createCredentials('mei'));
  return runtime;
}

it("queues a guest's events for the account", async () => {
  const runtime = await signInWithGuestData();

  expect(await countUnsyncedEvents(runtime.userDatabase)).toBe(1);
});

it.each([
  ['mei', 1],
  ['lin', 0],
])('after a forced sign-out of mei, %s finds %i unsynced events', async (accountId, expectedCount) => {
  const runtime = await signInWithGuestData();
  await runtime.session.clearCredentials();

  await completeSignIn(runtime, createCredentials(accountId));

  expect(await countUnsyncedEvents(runtime.userDatabase)).toBe(expectedCount);
});
