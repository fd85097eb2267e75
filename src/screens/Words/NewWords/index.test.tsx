import { getContent } from '../../../../test/content';
import { pressButton, renderRoute, selectOption } from '../../../../test/renderApp';
import { getEntry } from '../../../database/content/entries';
import { listEntryIdsByFrequency } from '../../../database/content/vocabulary';
import { countWordsByState } from '../../../database/user/statistics';
import { listSavedEntryIds } from '../../../database/user/wordBook';

const PARAMETERS = { level: 'A1', topic: 'food', wordCount: 1 } as const;

it('saves the most frequent word of the topic after its check', async () => {
  const content = await getContent();
  const entry = await getEntry(content, (await listEntryIdsByFrequency(content, PARAMETERS))[0]!.id);
  const { userDatabase } = await renderRoute('NewWords', PARAMETERS);

  await pressButton('Next');
  await selectOption(new RegExp(`${entry.lemma}$`));

  expect(await listSavedEntryIds(userDatabase)).toEqual(new Set([entry.id]));
});

it('makes no card for a word that the learner knows', async () => {
  const { userDatabase } = await renderRoute('NewWords', PARAMETERS);

  await pressButton('I know this');

  expect(await countWordsByState(userDatabase)).toMatchObject({ new: 0, known: 1 });
});
