import { readFile } from 'node:fs/promises';

import { findEntry } from '../test/content';
import { createEvents, RATINGS_TO_INTERVAL_4 } from '../test/studyEvents';
import { migrateUserDatabase } from '../src/database/user/migrateUserDatabase';
import { createWordSavedEvent } from '../src/domain/study/events';
import { StudyLog } from '../src/services/study/studyLog';
import { launchWithUserData, saveWord, searchDictionary } from './support/actions';
import { expect, test } from './support/fixtures';

test('check 1: a fresh install finds hacer from "hicimos" offline', async ({ phone, context }) => {
  await phone.launchApp({ controls: { network: 'offline' }, settings: { hasCompletedOnboarding: false } });
  await context.setOffline(true);
  for (const name of ['Start learning', 'Continue', 'Start day one']) await phone.pressButton(name);

  await searchDictionary(phone, 'hicimos');

  await expect(phone.getButton('hicimos hacer')).toContainText('Preterite · 1st plural');
});

test('check 2: "ciudades" is saved as one flashcard of ciudad', async ({ phone }) => {
  await phone.launchApp();

  await saveWord(phone, 'ciudades', 'ciudad');
  await phone.openTab('WordBook');
  await expect(phone.getButton('la ciudad')).toBeVisible();
  await phone.pressButton('Start flashcards');

  await expect(phone.getText(/^1 \/ 1$/)).toBeVisible();
});

test('check 3: a word is not saved twice', async ({ phone }) => {
  await phone.launchApp();
  await saveWord(phone, 'ciudad');

  await phone.pressButton('Saved ciudad');

  await expect(phone.getText('Already saved')).toBeVisible();
  await phone.openTab('WordBook');
  await expect(phone.getText('1 word saved')).toBeVisible();
});

test('check 10: Good schedules a card with ease 2.5 and interval 4 in 10 days', async ({ phone }) => {
  const entry = await findEntry('ciudad');
  await launchWithUserData(phone, async database => {
    await migrateUserDatabase(database);
    await new StudyLog(database, { getTime: () => 0 }).appendEvents([
      createWordSavedEvent(entry),
      ...createEvents(entry.id, ...RATINGS_TO_INTERVAL_4),
    ]);
  });
  await phone.openTab('WordBook');

  for (const name of ['Start flashcards', 'Show answer', 'Good 10 days', 'Done']) await phone.pressButton(name);

  await expect(phone.getButton('la ciudad')).toContainText('In 10 days');
});

test('a reviewed card survives a restart', async ({ phone, page }) => {
  await phone.launchApp();
  await saveWord(phone, 'ciudad');
  await phone.openTab('WordBook');
  for (const name of ['Start flashcards', 'Show answer', 'Good', 'Done']) await phone.pressButton(name);

  await page.reload();
  await phone.openTab('WordBook');

  await expect(phone.getButton('la ciudad')).toContainText('In 3 days');
});

test('the word book is exported as CSV', async ({ phone, page }) => {
  await phone.launchApp();
  await saveWord(phone, 'ciudad');
  await phone.openTab('WordBook');
  await phone.pressButton('Import and export');

  const [download] = await Promise.all([page.waitForEvent('download'), phone.pressButton('Export 1 word')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff"la ciudad","city/);
});
