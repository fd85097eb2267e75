import { normalizeInput } from '../../../src/domain/spanish/text';
import { findDuplicates } from '../sources/findDuplicates';
import type { SourceError } from '../sources/sourceError';
import type { FormIndex } from './formIndex';
import { markHeadword } from './markHeadword';
import type { LexiconRow } from './schema';

const MAX_HEADWORDS_PER_FRAME = 3;
const MARKED_HEADWORD_PATTERN = /(\b(el|la|los|las|un|una) )?\*\*.+\*\*/;

export function validateLexicon(rows: LexiconRow[], formIndex: FormIndex): SourceError[] {
  const examples = rows.map(row => ({ row, location: row.location, markedExample: markHeadword(row, formIndex) }));
  return [
    ...formIndex.errors,
    ...findDuplicates(rows, 'id', row => row.id),
    ...findDuplicates(rows, 'lemma and pos', row => `${row.lemma} ${row.pos}`),
    ...findDuplicates(rows, 'example', row => normalizeInput(row.exampleEs)),
    ...findDuplicates(
      examples,
      'sentence frame',
      ({ row, markedExample }) => normalizeInput(markedExample ?? row.exampleEs).replace(MARKED_HEADWORD_PATTERN, '_'),
      MAX_HEADWORDS_PER_FRAME,
    ),
    ...examples
      .filter(({ markedExample }) => markedExample === null)
      .map(({ row, location }) => ({ location, message: `exampleEs contains no form of "${row.lemma}"` })),
  ];
}
