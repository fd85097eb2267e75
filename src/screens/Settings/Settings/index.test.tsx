import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp, renderRoute, openTab, selectOption } from '../../../../test/renderApp';
import { createCredentials } from '../../../../test/services';
import { createEvents, WORD_SAVED } from '../../../../test/studyEvents';
import { listWordBookItems } from '../../../database/user/wordBook';
import { completeSignIn } from '../../../services/account/accountActions';

const EVENTS = createEvents('w00001', WORD_SAVED);

async function deleteAllData(statusCode: number) {
  const phone = await renderApp({ events: EVENTS });
  phone.mockApi.onDelete('/me').reply(statusCode);
  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete for good');
  return phone;
}

it('clears the phone once the server has deleted its data', async () => {
  const { userDatabase } = await deleteAllData(204);

  expect(await listWordBookItems(userDatabase)).toEqual([]);
});

it('deletes nothing when the server is unreachable, and says what would remain', async () => {
  const { userDatabase } = await deleteAllData(502);

  expect(screen.getByText(/will stay on the server/)).toBeOnTheScreen();
  expect(await listWordBookItems(userDatabase)).toHaveLength(1);
});

it('warns about unsynced changes before signing out', async () => {
  const { runtime } = await renderRoute('Tabs', { screen: 'Settings' }, { events: EVENTS });
  await act(() => completeSignIn(runtime, createCredentials()));
  await advanceTime();

  await pressButton('Sign out');

  expect(screen.getByText(/^1 change hasn’t synced/)).toBeOnTheScreen();
});

it('schedules the first reminder for tomorrow if its hour has passed', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T21:00+08:00'));
  const { services } = await renderApp();
  const scheduleReminder = jest.spyOn(services.notifications, 'scheduleDailyReminder').mockResolvedValue();
  await openTab('Settings');

  await pressButton(/^Daily reminder/);
  await selectOption('20:00');

  expect(scheduleReminder.mock.calls).toMatchObject([[{ firstTime: Date.parse('2027-01-10T20:00+08:00') }]]);
});
