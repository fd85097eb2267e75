import { readDocument } from '../test/content';
import { searchDictionary, sendTurn } from './support/actions';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function startConversation(phone: Phone) {
  await phone.launchApp();
  await phone.pressButton('Speaking AI oral exam');
  await phone.getText((await readDocument('oral_card', 'a1-oral-1-1')).titleEs).click();
  await phone.pressButton('Practice');
  await sendTurn(phone, 'Me llamo Mei y soy de Taipéi.');
}

test('check 9: a denied microphone is explained, with a link to Settings', async ({ phone }) => {
  await phone.launchApp({ controls: { microphone: 'denied' } });
  await searchDictionary(phone, 'ciudades');

  for (const name of ['ciudades', 'Pronounce']) await phone.pressButton(name);

  await expect(phone.getText('Microphone access needed')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
});

for (const { spentUseCount, expectedBadge } of [
  { spentUseCount: 0, expectedBadge: 'AI 4/5' },
  { spentUseCount: 4, expectedBadge: 'AI 0/5' },
]) {
  test(`a conversation with its report costs one use after ${spentUseCount} are spent`, async ({ phone }) => {
    await phone.spendAiUses(spentUseCount);
    await startConversation(phone);

    for (const name of ['Start speaking', 'Finish speaking', 'Send']) await phone.pressButton(name);
    await expect(phone.page.getByRole('link', { name: 'Revise' })).toBeVisible();
    await phone.pressButton('Finish');
    await expect(phone.getText('Estimated A1 band')).toBeVisible();

    for (let depth = 3; depth > 0; depth--) await phone.goBack();
    await expect(phone.getText(expectedBadge)).toBeVisible();
  });
}

test('an interrupted conversation resumes after a restart', async ({ phone, page }) => {
  await startConversation(phone);

  await page.reload();
  for (const name of ['Speaking AI oral exam', /In progress$/]) await phone.pressButton(name);
  await sendTurn(phone, 'Tengo veinte años.');

  await expect(phone.getText('Me llamo Mei')).toBeVisible();
});
