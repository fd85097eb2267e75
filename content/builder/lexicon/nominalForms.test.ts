import { getDefiniteArticle, listNominalForms } from './nominalForms';

it.each([
  ['canción', ['canciones']],
  ['joven', ['jóvenes']],
  ['lápiz', ['lápices']],
  ['país', ['países']],
  ['lunes', []],
  ['fin de semana', ['fines de semana']],
])('derives the plural of "%s"', (lemma, expectedForms) => {
  expect(listNominalForms({ lemma, pos: 'noun', gender: 'm', attributes: {} }).map(({ form }) => form)).toEqual(
    expectedForms,
  );
});

it.each([
  ['francés', ['francesa', 'franceses', 'francesas']],
  ['mejor', ['mejores']],
])('derives the forms of the adjective "%s"', (lemma, expectedForms) => {
  expect(listNominalForms({ lemma, pos: 'adj', gender: null, attributes: {} }).map(({ form }) => form)).toEqual(
    expectedForms,
  );
});

it.each([
  ['agua', 'el'],
  ['hambre', 'el'],
  ['abeja', 'la'],
])('gives the feminine noun "%s" the article %s', (lemma, expectedArticle) => {
  expect(getDefiniteArticle({ lemma, pos: 'noun', gender: 'f', attributes: {} })).toBe(expectedArticle);
});
