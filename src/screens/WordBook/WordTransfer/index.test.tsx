import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { enterText, pressButton, renderRoute } from '../../../../test/renderApp';

const FIELD_LABEL = 'Paste your word list';

it('leaves the unrecognized words in the field after an import', async () => {
  await renderRoute('WordTransfer', undefined);
  await enterText(FIELD_LABEL, 'hicimos\nasdfg');
  await pressButton('Preview');

  await pressButton('Import 1 word');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('asdfg');
});

it('refuses more than 1,000 words', async () => {
  const words = range(1001).map(number => String(number).replace(/\d/g, digit => 'abcdefghij'.charAt(Number(digit))));
  await renderRoute('WordTransfer', undefined);

  await enterText(FIELD_LABEL, words.join('\n'));

  expect(screen.getByText(/up to 1,000 words at a time, and this list has 1,001/)).toBeOnTheScreen();
});
