import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadContent } from './loadContent';
import { formatSourceErrors } from './sources/sourceError';

const VALID_ROW = {
  id: 'w00001',
  lemma: 'hablar',
  pos: 'verb',
  gender: '',
  level: 'A1',
  frequencyRank: '1',
  topic: 'communication',
  attributes: '',
  meaningZh: '說話',
  meaningEn: 'to speak',
  meaningJa: '話す',
  exampleEs: '¿Habla Marta?',
  exampleZh: '瑪塔在說話嗎？',
};

let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = mkdtempSync(path.join(tmpdir(), 'apto-content-'));
  for (const name of ['lexicon', 'grammar', 'readings', 'speaking', 'exams'])
    mkdirSync(path.join(sourceDirectory, name));
  writeFileSync(path.join(sourceDirectory, 'names.txt'), '');
});

afterEach(() => rmSync(sourceDirectory, { recursive: true }));

function formatTsv(...rowChanges: Partial<typeof VALID_ROW>[]) {
  const rows = rowChanges.map(changes => Object.values({ ...VALID_ROW, ...changes }));
  return [Object.keys(VALID_ROW), ...rows].map(cells => `${cells.join('\t')}\n`).join('');
}

function validateTsv(text: string) {
  writeFileSync(path.join(sourceDirectory, 'lexicon/words.tsv'), text);
  return formatSourceErrors(loadContent(sourceDirectory).errors);
}

it('accepts a file saved with a byte order mark and CRLF', () => {
  expect(validateTsv(`\ufeff${formatTsv({}).replaceAll('\n', '\r\n')}`)).toBe('');
});

it.each([
  [{ level: 'C1' }, 'level: Invalid option'],
  [{ gender: 'm' }, 'gender: must be set for nouns only'],
  [{ meaningZh: '说话' }, 'meaningZh: contains Simplified characters: 说 话'],
  [{ meaningEn: 'to\tspeak' }, 'expected 13 tab-separated cells; found 14'],
  [{ lemma: 'comer' }, 'exampleEs contains no form of "comer"'],
  [{ exampleEs: 'Habla raro.' }, 'lookup cannot resolve "raro"'],
  [{ attributes: 'class=tener' }, 'conjugationClass must be a stem change or a model'],
])('reports the file, line and cause for %j', (changes, expectedMessage) => {
  expect(validateTsv(formatTsv(changes))).toContain(`words.tsv:2: ${expectedMessage}`);
});

it.each(['id', 'example'])('reports a duplicate %s', keyName => {
  expect(validateTsv(formatTsv({}, {}))).toContain(`words.tsv:3: duplicate ${keyName}`);
});

it('reports the fourth use of a sentence frame', () => {
  const rows = ['hablar', 'comer', 'vivir', 'cantar'].map((lemma, index) => ({
    id: `w0000${index}`,
    lemma,
    exampleEs: `¡A ${lemma}!`,
  }));

  expect(validateTsv(formatTsv(...rows))).toMatch(/^\S+words.tsv:5: duplicate sentence frame/);
});

it('reports a link to a missing lesson', () => {
  copyFileSync('content/readings/a1/a1-text-01.yaml', path.join(sourceDirectory, 'readings/text.yaml'));

  expect(validateTsv(formatTsv({}))).toMatch(/text.yaml:\d+: grammarId ".+" does not exist/);
});
