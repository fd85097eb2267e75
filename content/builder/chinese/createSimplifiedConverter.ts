import path from 'node:path';
import { escapeRegExp } from 'es-toolkit';
import { Converter } from 'opencc-js';
import { z } from 'zod';
import { parseTsv } from '../sources/parseTsv';
import { readTextFile } from '../sources/readTextFile';
import { formatSourceErrors } from '../sources/sourceError';

export type ConvertText = (text: string) => string;

const glossaryRowSchema = z.strictObject({ traditional: z.string().min(1), simplified: z.string().min(1) });

/** Returns a converter from Taiwan's Traditional Chinese to mainland Simplified Chinese. The glossary overrides OpenCC. */
export function createSimplifiedConverter(sourceDirectory: string): ConvertText {
  const glossaryPath = path.join(sourceDirectory, 'simplified-glossary.tsv');
  const { records, errors } = parseTsv(glossaryPath, readTextFile(glossaryPath), glossaryRowSchema);
  if (errors.length > 0) throw new Error(formatSourceErrors(errors));

  const glossary = new Map(records.map(row => [row.traditional, row.simplified]));
  const longestTermsFirst = [...glossary.keys()].sort((left, right) => right.length - left.length);
  const termPattern = new RegExp(`(${longestTermsFirst.map(escapeRegExp).join('|')})`);
  const convertWithOpenCc = Converter({ from: 'twp', to: 'cn' });

  return text =>
    text
      .split(termPattern)
      .map(part => glossary.get(part) ?? part.replace(/\p{Script=Han}+/gu, run => convertWithOpenCc(run)))
      .join('');
}
