import { createCredentials, startRuntime } from '../../../test/services';
import { createRuntime } from '../runtime';
import { completeSignIn } from './accountActions';

async function startWithExpiredToken() {
  const phone = await startRuntime();
  await completeSignIn(phone.runtime, createCredentials());
  phone.mockApi
    .onGet('/ai/usage')
    .reply(config =>
      config.headers?.Authorization === 'Bearer access-1' ? [401, { code: 'invalid_token' }] : [200, {}],
    );
  return phone;
}

it('refreshes once for concurrent 401 responses', async () => {
  const { runtime, mockApi } = await startWithExpiredToken();
  mockApi.onPost('/auth/refresh').reply(200, createCredentials('mei', 2));

  await Promise.all([1, 2, 3].map(() => runtime.api.get('/ai/usage')));

  expect(mockApi.history.post).toHaveLength(1);
});

it.each([
  [401, 'invalid_token', null],
  [503, 'service_unavailable', 'mei'],
])('after a refresh fails with %i %s, the account is %s', async (statusCode, code, expectedAccountId) => {
  const { runtime, mockApi } = await startWithExpiredToken();
  mockApi.onPost('/auth/refresh').reply(statusCode, { code });

  await expect(runtime.api.get('/ai/usage')).rejects.toMatchObject({ code });

  expect(runtime.session.accountId).toBe(expectedAccountId);
});

it('stays signed in after a restart', async () => {
  const { services } = await startWithExpiredToken();

  expect((await createRuntime(services)).session.accountId).toBe('mei');
});

it('ignores credentials that the keychain kept through a reinstall', async () => {
  const { runtime, services } = await startRuntime();
  await runtime.session.storeCredentials(createCredentials());

  expect((await createRuntime(services)).session.accountId).toBeNull();
});
