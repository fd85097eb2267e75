import { screen } from '@testing-library/react-native';

import { pressButton, renderRoute, selectOption } from '../../../../test/renderApp';

it('continues to the requested level after a purchase', async () => {
  await renderRoute('Vocabulary', undefined);
  await selectOption('B1, requires Premium');

  await pressButton('Try 7 days free');

  expect(screen.getByText('4,000 words')).toBeOnTheScreen();
});

it('offers no trial to a lapsed subscriber', async () => {
  await renderRoute('Paywall', undefined, { controls: { subscription: 'lapsed' } });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

it.each([
  ['refused', /^The store declined/],
  ['pending', /^Your purchase is awaiting approval/],
] as const)('explains a %s purchase', async (nextPurchase, expectedText) => {
  await renderRoute('Paywall', undefined, { controls: { nextPurchase } });

  await pressButton('Try 7 days free');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderRoute('Paywall', undefined);

  await pressButton('Restore purchases');

  expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
});
