import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, renderApp } from '../../../../test/renderApp';

const SEARCH_LABEL = 'Spanish or English';

async function searchDictionaryOffline(text: string) {
  await renderApp({ controls: { network: 'offline' } });
  await openTab('Search');
  await enterText(SEARCH_LABEL, text);
}

it('check 1: shows hacer with the form tag for "hicimos"', async () => {
  await searchDictionaryOffline('hicimos');

  expect(screen.getAllByRole('button', { name: /^hicimos/ })[0]).toHaveTextContent(/hacer.*Preterite · 1st plural/);
});

it('check 2: saves "ciudades" as one flashcard of ciudad', async () => {
  await searchDictionaryOffline('ciudades');

  await pressButton('Save ciudad to word book');
  await openTab('Words');
  expect(screen.getByText('la ciudad')).toBeOnTheScreen();
  await pressButton('Start flashcards');

  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
});

it('check 3: does not save a word twice', async () => {
  await searchDictionaryOffline('ciudad');
  await pressButton('Save ciudad to word book');

  await pressButton('Saved ciudad');
  await openTab('Words');

  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(screen.getByText('1 word saved')).toBeOnTheScreen();
});

it.each(['ㄔ', 'ㄔㄥˊ'])('does not search for the Zhuyin composition %s', async text => {
  await searchDictionaryOffline(text);

  expect(screen.getByText('Look up any form of a word')).toBeOnTheScreen();
});

it('never writes a value back to the search field', async () => {
  await searchDictionaryOffline('ㄔㄥˊ');

  await enterText(SEARCH_LABEL, '城市');

  expect(screen.getByLabelText(SEARCH_LABEL)).not.toHaveProp('value');
  expect(screen.getByText('la ciudad')).toBeOnTheScreen();
});

it('names the limit for an overlong query', async () => {
  await searchDictionaryOffline('a'.repeat(5000));

  expect(screen.getByText('The limit is 80 characters. You have 5,000.')).toBeOnTheScreen();
});

it('lists an opened entry under recent searches', async () => {
  await searchDictionaryOffline('ciudades');
  await pressButton(/^ciudades/);
  await pressButton('Back');

  await pressButton('Clear text');

  expect(screen.getByText('la ciudad')).toBeOnTheScreen();
});
