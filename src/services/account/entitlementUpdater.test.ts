import { startRuntime } from '../../../test/services';
import { signOut } from './accountActions';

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
  const { runtime, mockApi, controls } = await startRuntime({ subscription: 'lapsed' });
  mockApi.onPost('/subscriptions/verify').reply(200, PREMIUM_RESPONSE);
  await runtime.entitlements.refreshEntitlement();

  controls.mergeValue({ network: 'server unavailable' });

  expect((await runtime.entitlements.refreshEntitlement()).isPremium).toBe(true);
});

it('keeps a verified expiry through a server outage', async () => {
  const { runtime, mockApi, controls } = await startRuntime({ subscription: 'premium' });
  mockApi.onPost('/subscriptions/verify').reply(200, PREMIUM_RESPONSE);
  await runtime.entitlements.refreshEntitlement();

  controls.mergeValue({ network: 'server unavailable' });

  expect((await runtime.entitlements.refreshEntitlement()).expiresAt).toBe(Date.parse(PREMIUM_RESPONSE.expires_at));
});

it("removes an account's subscription at sign-out", async () => {
  const { runtime, mockApi } = await startRuntime();
  mockApi.onGet('/subscriptions/entitlement').reply(200, PREMIUM_RESPONSE);
  await runtime.entitlements.refreshEntitlement();

  await signOut(runtime);

  expect(runtime.store.getState().entitlement.isPremium).toBe(false);
});
