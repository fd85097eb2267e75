import { findEntry, getContent } from '../../../test/content';
import { startRuntime } from '../../../test/services';
import { createWordSavedEvent } from '../../domain/study/events';
import { previewImport } from './wordTransfer';

async function previewTerms(...terms: string[]) {
  const { runtime } = await startRuntime();
  await runtime.studyLog.appendEvents([createWordSavedEvent(await findEntry('ciudad'))]);
  return previewImport({ content: await getContent(), userDatabase: runtime.userDatabase }, terms);
}

it('imports two forms of a verb as one word', async () => {
  expect((await previewTerms('hicimos', 'hago')).newWords).toMatchObject([{ entry: { lemma: 'hacer' } }]);
});

it('reads a word after an article as a noun', async () => {
  expect((await previewTerms('la cena')).newWords).toMatchObject([{ entry: { lemma: 'cena' } }]);
});

it('counts a word that is already saved', async () => {
  expect(await previewTerms('ciudades')).toMatchObject({ newWords: [], alreadySavedCount: 1 });
});

it('lists an unknown term', async () => {
  expect((await previewTerms('asdfg')).unrecognizedTerms).toEqual(['asdfg']);
});
