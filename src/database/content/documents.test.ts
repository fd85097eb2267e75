import { countBy } from 'es-toolkit';

import { getContent } from '../../../test/content';
import { listSummaries } from './documents';

it('has 221 grammar lessons', async () => {
  expect(await listSummaries(await getContent(), 'grammar_item')).toHaveLength(221);
});

it('has 50 readings per level', async () => {
  const readings = await listSummaries(await getContent(), 'reading_text');

  expect(countBy(readings, reading => reading.level)).toEqual({ A1: 50, A2: 50, B1: 50, B2: 50 });
});

it('has 6 cards for each of the 13 oral tasks', async () => {
  const cards = await listSummaries(await getContent(), 'oral_card');

  expect(Object.values(countBy(cards, card => `${card.level}-${card.taskNumber}`))).toEqual(Array(13).fill(6));
});
