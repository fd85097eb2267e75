import { getContent } from '../../../test/content';
import { listVocabularyPage, type VocabularyEntry, type VocabularyFilter } from './vocabulary';

async function listAllPages(filter: VocabularyFilter, afterListPosition = 0): Promise<VocabularyEntry[]> {
  const page = await listVocabularyPage(await getContent(), filter, afterListPosition);
  return page.length === 0 ? [] : [...page, ...(await listAllPages(filter, page.at(-1)!.listPosition))];
}

it.each([
  ['A1', 1011],
  ['A2', 2000],
  ['B1', 4000],
  ['B2', 7999],
] as const)('pages through the %s list of %i words', async (level, expectedCount) => {
  expect(await listAllPages({ level })).toHaveLength(expectedCount);
});

it('filters by topic and part of speech', async () => {
  const entries = await listAllPages({ level: 'A1', topic: 'food', pos: 'verb' });

  expect(new Set(entries.map(({ topic, pos }) => `${topic} ${pos}`))).toEqual(new Set(['food verb']));
});

it('searches by an inflected form', async () => {
  expect(await listAllPages({ level: 'A1', searchText: 'Hicimos' })).toMatchObject([{ lemma: 'hacer' }]);
});

it('does not match n for a typed ñ', async () => {
  expect((await listAllPages({ level: 'A1', searchText: 'año' })).map(entry => entry.lemma)).not.toContain('mano');
});
