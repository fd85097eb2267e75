import { millisecondsInDay } from 'date-fns/constants';
import { Platform } from 'react-native';

import { createSubscriptionService } from './subscriptions';

jest.mock('./specs/NativeBilling', () => ({
  getActivePurchases: async () => [
    { productId: 'coins', proof: 'other' },
    { productId: 'apto.premium.monthly', proof: 'token' },
  ],
  getProducts: async () => [],
}));

const CLOCK = { getTime: () => 0 };

it('grants a Google purchase one day until the server gives its expiry', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createSubscriptionService(CLOCK).getEntitlement()).toMatchObject({
    plan: 'monthly',
    expiresAt: millisecondsInDay,
    proof: { store: 'google', proof: 'token' },
  });
});

it('rejects when the store lists no plan', async () => {
  await expect(createSubscriptionService(CLOCK).getPlans()).rejects.toThrow('none of the subscription products');
});
