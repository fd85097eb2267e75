import { readDocument } from '../test/content';
import { openLesson } from './support/actions';
import { STAND_IN_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openAiExplanation(phone: Phone, spentUseCount: number) {
  await phone.spendAiUses(spentUseCount);
  await phone.launchApp();
  await openLesson(phone, 'grammar', (await readDocument('grammar_item', 'gustar')).titleEs);
  await phone.pressButton('AI explain');
}

async function openB1Vocabulary(phone: Phone) {
  await phone.pressButton(/^Vocabulary \d/);
  await phone.selectOption('B1');
}

test('check 4: the call after the last free use opens the Paywall', async ({ phone }) => {
  await openAiExplanation(phone, 4);

  await phone.pressButton('Explain this lesson');
  await expect(phone.getButton('Practise saying this sentence')).toBeVisible();
  await phone.pressButton('Explain this lesson 1 use · 0 left');

  await expect(phone.getText('Go all the way to B2')).toBeVisible();
  for (let depth = 4; depth > 0; depth--) await phone.goBack();
  await expect(phone.getText('AI 0/5')).toBeVisible();
});

test('check 5: a failed call is refunded', async ({ phone, page, request }) => {
  // Other tests share the stand-in, so it fails only for this question.
  await request.put(`${STAND_IN_URL}/model-behaviour`, {
    data: { outcome: 'unavailable', trigger_text: phone.deviceId },
  });
  await openAiExplanation(phone, 3);

  await phone.getField('Your question').fill(phone.deviceId);
  await phone.pressButton('Ask');

  await expect(page.getByRole('alert')).toContainText('The AI isn’t responding');
  await expect(phone.getButton('Ask')).toContainText('2 left');
});

test('check 6: B1 vocabulary opens the Paywall for a free learner', async ({ phone }) => {
  await phone.launchApp();

  await openB1Vocabulary(phone);

  await expect(phone.getText('Go all the way to B2')).toBeVisible();
});

test('check 7: B1 vocabulary lists 4,000 words with premium', async ({ phone }) => {
  await phone.launchApp({ controls: { subscription: 'premium' } });
  await expect(phone.getText('AI ∞')).toBeVisible();

  await openB1Vocabulary(phone);

  await expect(phone.getText('4,000 words')).toBeVisible();
  await expect(phone.getButton('Play')).toBeVisible();
});

test('Home follows a use spent elsewhere', async ({ phone }) => {
  await phone.launchApp();
  await expect(phone.getText('AI 5/5')).toBeVisible();

  await phone.spendAiUses(1);

  await expect(phone.getText('AI 4/5')).toBeVisible();
});
