import { transcribeIpa } from './transcribeIpa';

it.each([
  ['hacer', '/aˈθeɾ/'],
  ['ciudad', '/θjuˈdad/'],
  ['perro', '/ˈpero/'],
  ['guitarra', '/ɡiˈtara/'],
  ['pingüino', '/pinˈɡwino/'],
  ['país', '/paˈis/'],
  ['calle', '/ˈkaʝe/'],
  ['escribir', '/eskɾiˈbiɾ/'],
  ['por favor', '/poɾ faˈboɾ/'],
])('transcribes "%s" as %s', (text, expectedIpa) => {
  expect(transcribeIpa(text)).toBe(expectedIpa);
});

it('gives a -mente adverb two stresses', () => {
  expect(transcribeIpa('fácilmente', true)).toBe('/ˌfaθilˈmente/');
});
