import { millisecondsInDay } from 'date-fns/constants';

import { canAccessLevel, hasPremiumAccess, type Entitlement } from './access';
import { LEVELS } from './levels';

const EXPIRED_ENTITLEMENT: Entitlement = { isPremium: true, plan: 'monthly', trialUsed: true, expiresAt: 0 };

it('opens only A1 to a free learner', () => {
  expect(LEVELS.filter(level => canAccessLevel(level, false))).toEqual(['A1']);
});

it.each([
  [2, true],
  [3, false],
])('%i days after an unconfirmed expiry, premium access is %s', (dayCount, expectedAccess) => {
  expect(hasPremiumAccess(EXPIRED_ENTITLEMENT, dayCount * millisecondsInDay)).toBe(expectedAccess);
});
