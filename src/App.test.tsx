import { act, render, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp, selectOption } from '../test/renderApp';
import { createTestPhone } from '../test/services';
import { App } from './App';

it('opens Home with the level chosen in onboarding', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });

  await pressButton('Start learning');
  await selectOption(/^B1/);
  await pressButton('Continue');
  await pressButton('Start day one');

  expect(screen.getByText('Target: DELE B1')).toBeOnTheScreen();
});

it('opens Home while every request is unanswered', async () => {
  const { services, mockApi } = await renderApp();
  screen.unmount();
  mockApi.onAny().reply(() => new Promise(() => undefined));

  render(<App services={services} />);
  await advanceTime();

  expect(screen.getByText('Today’s plan')).toBeOnTheScreen();
});

it('changes the interface language at once', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/^Language/);
  await selectOption('繁體中文');

  expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
});

it('restarts after a start-up failure', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = createTestPhone();
  jest.spyOn(services.databases, 'openUserDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  await advanceTime();

  await pressButton('Restart');

  expect(screen.getByText('Start learning')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('locks an open screen when the subscription lapses', async () => {
  const { controls } = await renderApp({ controls: { subscription: 'premium' }, settings: { targetLevel: 'B1' } });
  await pressButton(/^Vocabulary/);

  act(() => controls.mergeValue({ subscription: 'lapsed' }));
  await advanceTime();

  expect(screen.getByText('B1 is part of Premium')).toBeOnTheScreen();
});
