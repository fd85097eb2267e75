import path from 'node:path';
import { buildFormIndex, type FormIndex } from './lexicon/formIndex';
import { lexiconRowSchema, type LexiconRow } from './lexicon/schema';
import { validateLexicon } from './lexicon/validateLexicon';
import { listFiles } from './sources/listFiles';
import { parseTsv } from './sources/parseTsv';
import { readTextFile } from './sources/readTextFile';
import { mergeParseResults, type SourceError } from './sources/sourceError';

export interface Content {
  lexicon: LexiconRow[];
  formIndex: FormIndex;
  errors: SourceError[];
}

/** Reads and validates every source file below sourceDirectory. */
export function loadContent(sourceDirectory: string): Content {
  const lexicon = mergeParseResults(
    listFiles(path.join(sourceDirectory, 'lexicon'), '.tsv').map(filePath =>
      parseTsv(filePath, readTextFile(filePath), lexiconRowSchema),
    ),
  );
  const formIndex = buildFormIndex(lexicon.records);
  return {
    lexicon: lexicon.records,
    formIndex,
    errors: [...lexicon.errors, ...validateLexicon(lexicon.records, formIndex)],
  };
}
