import { getContent } from '../../../test/content';
import { MINIMAL_PAIRS } from '../../domain/pronunciation/difficulties';
import { findMatchesInSentence, findSpanishMatches } from './lookup';

async function findLemmas(text: string) {
  return (await findSpanishMatches(await getContent(), text)).map(match => match.entry.lemma);
}

it.each([
  ['miénteme', 'mentir'],
  ['búscamelo', 'buscar'],
  ['sentaos', 'sentarse'],
  ['diciéndoselo', 'decir'],
  ['me voy', 'irse'],
  ['me he levantado', 'levantarse'],
  ['me di cuenta', 'darse cuenta'],
  ['cancion', 'canción'],
  ['manana', 'mañana'],
  ['  HICIMOS ', 'hacer'],
  ['¿dónde?', 'dónde'],
  ['ｃａｓａ', 'casa'],
  ['cancio\u0301n', 'canción'],
  ['la casa', 'casa'],
  ['la amo', 'amar'],
  ['el agua', 'agua'],
  ['unos libros', 'libro'],
  ['hermanas', 'hermano'],
  ['gran', 'grande'],
  ['lápices', 'lápiz'],
  ['golosamente', 'goloso'],
  ['riquísimas', 'rico'],
  ['cafecito', 'café'],
])('resolves "%s" to %s first', async (text, expectedLemma) => {
  expect((await findLemmas(text))[0]).toBe(expectedLemma);
});

it.each(['caramelo', 'año'])('gives "%s" no other analysis', async word => {
  expect(await findLemmas(word)).toEqual([word]);
});

it.each([
  ['fue', ['ser', 'ir']],
  ['vino', ['vino', 'venir']],
])('lists the analyses of "%s" as %j', async (word, expectedLemmas) => {
  expect((await findLemmas(word)).slice(0, 2)).toEqual(expectedLemmas);
});

it('tags the matched form', async () => {
  expect((await findSpanishMatches(await getContent(), 'hicimos'))[0]?.tags).toEqual(['pret.1pl']);
});

it('knows every word of the minimal pairs', async () => {
  const words = Object.values(MINIMAL_PAIRS).flat(2);
  const content = await getContent();

  const firstMatches = await Promise.all(words.map(async word => (await findSpanishMatches(content, word))[0]));

  expect(firstMatches.map(match => match?.form)).toEqual(words);
});

it.each([
  ['¿Qué está pasando?', 'á', 'estar'],
  ['¿Qué está pasando?', 'Q', 'qué'],
  ['Te echo de menos.', 'menos', 'echar de menos'],
  ['Hoy me he levantado tarde.', 'he', 'levantarse'],
  ['Salió a pesar del frío.', 'pesar', 'a pesar de'],
  ['Limpio la casa.', 'casa', 'casa'],
])('in "%s", a tap on "%s" finds %s', async (sentence, tappedText, expectedLemma) => {
  const [match] = await findMatchesInSentence(await getContent(), sentence, sentence.indexOf(tappedText));

  expect(match?.entry.lemma).toBe(expectedLemma);
});
