import { screen } from '@testing-library/react-native';

import { findEntry } from '../../../../test/content';
import { enterText, pressButton, renderRoute } from '../../../../test/renderApp';
import { listPendingReports } from '../../../database/user/pendingReports';

it('opens the conjugation table at the matched tense', async () => {
  await renderRoute('Entry', { entryId: (await findEntry('hacer')).id, tags: ['pret.1pl'] });

  expect(screen.getByText('hicisteis*')).toBeOnTheScreen();
});

it('explains how to install a voice when the phone has none', async () => {
  await renderRoute('Entry', { entryId: (await findEntry('hacer')).id }, { controls: { voice: 'none' } });

  await pressButton('Play hacer');

  expect(screen.getByText(/^Add ‘Spanish \(Spain\)’/)).toBeOnTheScreen();
});

it('queues an error report while offline', async () => {
  const entryId = (await findEntry('hacer')).id;
  const { userDatabase } = await renderRoute('Entry', { entryId }, { controls: { network: 'offline' } });

  await pressButton('Report a problem');
  await enterText('What’s wrong? (optional)', 'Typo');
  await pressButton('Send report');

  expect(await listPendingReports(userDatabase)).toMatchObject([{ content_id: entryId, comment: 'Typo' }]);
});
