import { markSentence, parseMarkup } from './markup';

it('parses the three inline styles', () => {
  expect(parseMarkup('a**b**~~c~~`d`').map(({ style }) => style)).toEqual([
    'plain',
    'emphasis',
    'incorrect',
    'literal',
  ]);
});

it.each([
  ['Hola. Vivo en Madrid. ¿Y tú?', 'Vivo en **Madrid**.'],
  ['Hola. Madrid es grande.', '**Madrid** es grande.'],
  ['El Sr. Gil vive en Madrid.', 'El Sr. Gil vive en **Madrid**.'],
])('extracts the sentence around a word of "%s"', (text, expectedMarkup) => {
  const startIndex = text.indexOf('Madrid');

  expect(markSentence(text, startIndex, startIndex + 'Madrid'.length)).toBe(expectedMarkup);
});
