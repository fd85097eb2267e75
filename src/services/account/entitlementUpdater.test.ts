import { startRuntime } from '../../../test/services';

const PREMIUM_RESPONSE = { is_premium: true, plan: 'yearly', trial_used: true, expires_at: '2099-01-01T00:00:00Z' };
const FREE_RESPONSE = { is_premium: false, plan: 'none', trial_used: true, expires_at: null };

it("follows the phone's store while the server is unreachable", async () => {
  const { runtime } = await startRuntime({ subscription: 'premium', network: 'server unavailable' });

  expect((await runtime.entitlements.refreshEntitlement()).isPremium).toBe(true);
});

it('follows the server when it knows of a refund', async () => {
  const { runtime, mockApi } = await startRuntime({ subscription: 'premium' });
  mockApi.onPost('/subscriptions/verify').reply(200, FREE_RESPONSE);

  expect((await runtime.entitlements.refreshEntitlement()).isPremium).toBe(false);
});

it("keeps an account's subscription through a server outage", async () => {
  const { runtime, mockApi, controls } = await startRuntime();
  mockApi.onGet('/subscriptions/entitlement').reply(200, PREMIUM_RESPONSE);
  await runtime.entitlements.refreshEntitlement();

  controls.mergeValue({ network: 'server unavailable' });

  expect((await runtime.entitlements.refreshEntitlement()).isPremium).toBe(true);
});
