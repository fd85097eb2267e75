import { getContent } from '../../../test/content';
import { searchDictionary } from './dictionarySearch';

it.each([
  ['城市', 'zh-Hant', 'ciudad'],
  ['土豆', 'zh-Hans', 'patata'],
  ['犬', 'ja', 'perro'],
  ['to eat', 'en', 'comer'],
] as const)('finds the meaning "%s" in %s', async (text, language, expectedLemma) => {
  expect((await searchDictionary(await getContent(language), text)).meaningMatches[0]?.lemma).toBe(expectedLemma);
});

it('completes a prefix with its most frequent word first', async () => {
  expect((await searchDictionary(await getContent(), 'ciu')).completions[0]?.lemma).toBe('ciudad');
});

it.each(['bibloteca', 'bilbioteca', 'biblioteka', 'bibliotecaxyz'])('suggests biblioteca for "%s"', async text => {
  expect((await searchDictionary(await getContent(), text)).suggestions[0]?.lemma).toBe('biblioteca');
});

it.each(['%', '_', "'", '"', '城%', "' OR 1=1 --"])('treats %s as text', async text => {
  expect(Object.values(await searchDictionary(await getContent(), text)).flat()).toEqual([]);
});

it('runs no statement for 5,000 characters', async () => {
  const query = jest.fn();

  await searchDictionary({ database: { query }, language: 'en' }, 'a'.repeat(5000));

  expect(query).not.toHaveBeenCalled();
});

it('runs 4 statements for a query without any match', async () => {
  const content = await getContent();
  const query = jest.spyOn(content.database, 'query');

  await searchDictionary(content, 'bibloteca');

  expect(query).toHaveBeenCalledTimes(4);
});
