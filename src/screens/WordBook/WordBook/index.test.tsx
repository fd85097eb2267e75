import { screen } from '@testing-library/react-native';

import { findEntry } from '../../../../test/content';
import { enterText, openTab, pressButton, renderApp, selectOption } from '../../../../test/renderApp';
import { createWordSavedEvent } from '../../../domain/study/events';

async function openWordBook() {
  const entries = await Promise.all(['zumo', 'árbol', 'casa'].map(findEntry));
  await renderApp({ events: entries.map(entry => createWordSavedEvent(entry)) });
  await openTab('Words');
}

function listShownLemmas() {
  return screen
    .getAllByLabelText(/^Delete /)
    .map(button => String(button.props.accessibilityLabel).replace('Delete ', ''));
}

it('sorts alphabetically without regard to accents', async () => {
  await openWordBook();

  await selectOption('A–Z');

  expect(listShownLemmas()).toEqual(['árbol', 'casa', 'zumo']);
});

it('searches by meaning', async () => {
  await openWordBook();

  await enterText('Search your word book', 'juice');

  expect(listShownLemmas()).toEqual(['zumo']);
});

it('restores a deleted word with Undo', async () => {
  await openWordBook();
  await pressButton('Delete casa');
  expect(listShownLemmas()).not.toContain('casa');

  await pressButton('Undo');

  expect(listShownLemmas()).toContain('casa');
});
