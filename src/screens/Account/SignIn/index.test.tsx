import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, renderRoute } from '../../../../test/renderApp';
import { createCredentials } from '../../../../test/services';

async function requestCode(email = 'mei@example.com') {
  const phone = await renderRoute('SignIn', undefined);
  phone.mockApi.onPost('/auth/code').reply(200, { resend_after_seconds: 60 });
  await enterText('Email address', email);
  await pressButton('Send code');
  return phone;
}

it('rejects a malformed address', async () => {
  await requestCode('mei@example');

  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
});

it('signs in as soon as a code is pasted', async () => {
  const { mockApi, runtime } = await requestCode();
  mockApi.onPost('/auth/verify', { email: 'mei@example.com', code: '123456' }).reply(200, createCredentials());

  await enterText('Verification code', '123 456');

  expect(runtime.session.accountId).toBe('mei');
});

it.each([
  [400, 'wrong_code', /^That code isn’t right/],
  [400, 'expired_code', /^That code has expired/],
  [429, 'rate_limited', /^Too many attempts/],
  [502, undefined, /^Can’t reach Apto’s server/],
])('explains the response %i %s', async (statusCode, code, expectedText) => {
  const { mockApi } = await requestCode();
  mockApi.onPost('/auth/verify').reply(statusCode, { code });

  await enterText('Verification code', '123456');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('allows another code after the countdown', async () => {
  await requestCode();
  expect(screen.getByText('Resend in 60s')).toBeOnTheScreen();

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it("warns before it removes another account's data", async () => {
  const { mockApi, runtime } = await requestCode();
  await runtime.studyLog.setOwner('lin');
  mockApi.onPost('/auth/verify').reply(200, createCredentials('mei'));

  await enterText('Verification code', '123456');

  expect(screen.getByText('This phone has another account’s progress')).toBeOnTheScreen();
});
