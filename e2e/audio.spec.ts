import type { Page } from '@playwright/test';

import { readDocument } from '../test/content';
import type { TimeRange } from '../src/domain/audio/playback';
import { openDownloads, openLesson } from './support/actions';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const READING_ID = 'a1-text-01';

function readAudioElement(page: Page) {
  return page
    .locator('audio')
    .evaluate(({ currentTime, paused, playbackRate }: HTMLAudioElement) => ({ currentTime, paused, playbackRate }));
}

async function readSentenceRanges(page: Page): Promise<TimeRange[]> {
  const pack = await (await page.request.get('/api/packs/A1', { headers: { 'X-Device-Id': 'pack-reader' } })).body();
  const indexJson = pack.subarray(10, 10 + Number(pack.subarray(0, 10).toString())).toString();
  return (JSON.parse(indexJson) as Record<string, { sentences: TimeRange[] }>)[READING_ID]!.sentences;
}

async function playDownloadedReading(phone: Phone) {
  await phone.launchApp();
  await openDownloads(phone);
  await phone.pressButton('Download A1 audio pack');
  await expect(phone.getText('Downloaded ·')).toBeVisible();
  await phone.goBack();
  await phone.openTab('Home');
  await openLesson(phone, 'reading', (await readDocument('reading_text', READING_ID)).titleEs);
  await phone.pressButton(/^Play$/);
  await expect.poll(async () => (await readAudioElement(phone.page)).currentTime).toBeGreaterThan(0);
}

test('check 8: next sentence jumps to its startMs at 1.5×', async ({ phone, page }) => {
  await playDownloadedReading(phone);
  // Pausing and rewinding fixes which sentence is next.
  for (const name of ['Pause', 'Previous sentence', 'Previous sentence']) await phone.pressButton(name);

  for (const name of ['Playback speed 1×', 'Playback speed 1.25×', 'Next sentence']) await phone.pressButton(name);

  const [, secondSentence] = await readSentenceRanges(page);
  await expect.poll(async () => (await readAudioElement(page)).currentTime).toBeCloseTo(secondSentence!.startMs / 1000);
  await phone.pressButton(/^Play$/);
  await expect.poll(() => readAudioElement(page)).toMatchObject({ paused: false, playbackRate: 1.5 });
});

test('a tap on the middle of the slider seeks to the middle', async ({ phone, page }) => {
  await playDownloadedReading(phone);
  await phone.pressButton('Pause');

  await page.getByRole('slider').click();

  const durationSeconds = (await readSentenceRanges(page)).at(-1)!.endMs / 1000;
  await expect.poll(async () => (await readAudioElement(page)).currentTime / durationSeconds).toBeCloseTo(0.5, 1);
});

test('check 11: Retry resumes a download that lost the network', async ({ phone, page, context }) => {
  const requestedOffsets: string[] = [];
  await page.route('**/api/packs/A1', async route => {
    requestedOffsets.push(route.request().headers().range!.split('-')[0]!);
    if (requestedOffsets.length === 2) await context.setOffline(true);
    await route.continue();
  });
  await phone.launchApp();
  await openDownloads(phone);
  await phone.pressButton('Download A1 audio pack');
  await expect(phone.getText('Connection lost. 2.1 MB saved')).toBeVisible();

  await context.setOffline(false);
  await phone.pressButton('Try again');

  await expect(phone.getText('Downloaded ·')).toBeVisible();
  expect(requestedOffsets).toEqual(['bytes=0', 'bytes=2097152', 'bytes=2097152']);
});

test('a news episode reopens at its position', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.pressButton('Listening Dialogues');
  await phone.selectOption('News');
  for (const name of [/informativo matinal/, /episodio 250/, /^Play$/, 'Forward 15 seconds'])
    await phone.pressButton(name);
  await expect.poll(async () => (await readAudioElement(page)).currentTime).toBeGreaterThan(15);

  await phone.goBack();
  await phone.pressButton(/episodio 250/);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /0:(15|20)/);
});

test('a saved dialogue replays offline', async ({ phone }) => {
  await phone.launchApp();
  for (const name of ['Listening Dialogues', 'Create dialogue', 'Hide transcript']) await phone.pressButton(name);
  await phone.goBack();
  await phone.setControls({ network: 'offline' });

  for (const name of [/un plan para el domingo/, 'Play from line 2']) await phone.pressButton(name);

  await expect(phone.getButton('Pause')).toBeVisible();
});
