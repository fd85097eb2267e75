import { screen } from '@testing-library/react-native';

import { readDocument } from '../../../../test/content';
import { pressButton, pressElement, renderRoute } from '../../../../test/renderApp';
import { getLocalValue } from '../../../database/user/localValues';
import { listWordBookItems } from '../../../database/user/wordBook';

const READING_ID = 'a1-text-01';

it('saves a tapped word with its sentence', async () => {
  const { userDatabase } = await renderRoute('Reader', { readingId: READING_ID });

  await pressElement(screen.getAllByText('correo')[0]!);
  await pressButton('Save correo to word book');

  expect(await listWordBookItems(userDatabase)).toMatchObject([{ contextSentence: 'Gracias por su **correo**.' }]);
});

it('hides the translations', async () => {
  const translation = (await readDocument('reading_text', READING_ID)).paragraphs[1]![0]!.zh;
  await renderRoute('Reader', { readingId: READING_ID });
  expect(screen.getByText(translation)).toBeOnTheScreen();

  await pressButton('Hide translation');

  expect(screen.queryByText(translation)).toBeNull();
});

it('stores the current sentence', async () => {
  const { userDatabase } = await renderRoute('Reader', { readingId: READING_ID });

  await pressButton('Next sentence');

  expect(await getLocalValue(userDatabase, `sentenceIndex:${READING_ID}`)).toBe(1);
});
