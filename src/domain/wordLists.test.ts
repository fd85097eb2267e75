import Papa from 'papaparse';

import { findEntry } from '../../test/content';
import { createWordBookCsv, parseWordList } from './wordLists';

it.each([
  ['lines', 'casa\r\n\r\nPerro\n'],
  ['commas', 'casa, perro, casa'],
  ['full-width punctuation', 'ｃａｓａ，perro、'],
  ['numbers and Chinese translations', '1. casa 房子\n2) perro（狗）'],
  ['English translations', '- casa - house, home\n• perro: dog'],
  ['the Chinese first', '房子：casa\n狗 - perro'],
  ['several pairs on a line', 'casa 房子 / perro 狗'],
  ['grammatical abbreviations', 'casa f.\nperro/a m.'],
  ['two translations', 'casa 房子 house\n¡perro! 狗 - dog'],
  ['levels', 'casa,房子,A1\nB2\tperro'],
  ['spreadsheet cells', '1\tcasa\thouse\n2\tperro\tdog'],
  ['quoted CSV', '\ufeff"casa","house"\n"perro","dog"'],
])('parses a list with %s', (_description, text) => {
  expect(parseWordList(text)).toEqual(['casa', 'perro']);
});

it('keeps the words of an expression together', () => {
  expect(parseWordList('echar de menos')).toEqual(['echar de menos']);
});

it('exports a cell that starts like a formula as text', async () => {
  const csv = createWordBookCsv([{ entry: await findEntry('casa'), contextSentence: '=1+1, "casa"' }]);

  expect(Papa.parse<string[]>(csv).data[0]).toContain('\'=1+1, "casa"');
});

it('imports its own export', async () => {
  const csv = createWordBookCsv([{ entry: await findEntry('casa'), contextSentence: null }]);

  expect(parseWordList(csv)).toEqual(['la casa']);
});

it('keeps a line without Spanish, so that it is listed as unrecognized', () => {
  expect(parseWordList('房子\ncasa')).toEqual(['房子', 'casa']);
});
