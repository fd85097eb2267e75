import { saveWord, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { createEmail, Phone } from './support/phone';

test('a second phone finds the same word book and follows its changes', async ({ phone, browser }) => {
  const email = createEmail();
  await phone.launchApp();
  await saveWord(phone, 'ciudad');
  await phone.openTab('WordBook');
  for (const name of ['Start flashcards', 'Show answer', 'Easy', 'Done']) await phone.pressButton(name);
  await signIn(phone, email);

  const secondPhone = new Phone(await browser.newPage(), 'en');
  await secondPhone.launchApp();
  await signIn(secondPhone, email);
  await secondPhone.openTab('WordBook');
  await expect(secondPhone.getButton('la ciudad')).toContainText('In 4 days');

  await saveWord(phone, 'zumo');
  await expect(secondPhone.getButton('el zumo')).toBeVisible();
  await secondPhone.page.close();
});
