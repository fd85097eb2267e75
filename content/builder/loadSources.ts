import path from 'node:path';
import { examSourceSchema, type ExamSource } from './exams/schema';
import { grammarSourceSchema, type GrammarSource } from './grammar/schema';
import { lexiconRowSchema, type LexiconRow } from './lexicon/schema';
import { readingSourceSchema, type ReadingSource } from './readings/schema';
import { listFiles } from './sources/listFiles';
import { parseTsv } from './sources/parseTsv';
import { parseYaml } from './sources/parseYaml';
import { readTextFile } from './sources/readTextFile';
import type { ParseResult, SourceError } from './sources/sourceError';
import { parseScene, type Scene } from './speaking/parseScene';
import { oralCardSourceSchema, type OralCardSource } from './speaking/schema';

export interface Sources {
  lexicon: LexiconRow[];
  grammarItems: GrammarSource[];
  readings: ReadingSource[];
  scenes: Scene[];
  oralCards: OralCardSource[];
  exams: ExamSource[];
  /** Proper names that the content uses only at the start of a sentence. */
  names: string[];
}

/** Parses every source file below sourceDirectory. A record with a schema error is left out of sources. */
export function loadSources(sourceDirectory: string): { sources: Sources; errors: SourceError[] } {
  const errors: SourceError[] = [];

  function parseFiles<TRecord>(
    subdirectory: string,
    extension: string,
    parseFile: (filePath: string, text: string) => ParseResult<TRecord>,
  ): TRecord[] {
    return listFiles(path.join(sourceDirectory, subdirectory), extension).flatMap(filePath => {
      const result = parseFile(filePath, readTextFile(filePath));
      errors.push(...result.errors);
      return result.records;
    });
  }

  const sources = {
    lexicon: parseFiles('lexicon', '.tsv', (filePath, text) => parseTsv(filePath, text, lexiconRowSchema)),
    grammarItems: parseFiles('grammar', '.yaml', (filePath, text) => parseYaml(filePath, text, grammarSourceSchema)),
    readings: parseFiles('readings', '.yaml', (filePath, text) => parseYaml(filePath, text, readingSourceSchema)),
    scenes: parseFiles('speaking', '.svg', parseScene),
    oralCards: parseFiles('speaking', '.yaml', (filePath, text) => parseYaml(filePath, text, oralCardSourceSchema)),
    exams: parseFiles('exams', '.yaml', (filePath, text) => parseYaml(filePath, text, examSourceSchema)),
    names: readTextFile(path.join(sourceDirectory, 'names.txt')).split(/\s+/),
  };
  return { sources, errors };
}
