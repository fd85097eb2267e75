import { buildFormIndex, type FormIndex } from './lexicon/formIndex';
import { loadSources, type Sources } from './loadSources';
import type { SourceError } from './sources/sourceError';
import { validateSources } from './validation/validateSources';

export interface Content {
  sources: Sources;
  formIndex: FormIndex;
  errors: SourceError[];
}

/** Reads and validates every source file below sourceDirectory. */
export function loadContent(sourceDirectory: string): Content {
  const { sources, errors } = loadSources(sourceDirectory);
  const formIndex = buildFormIndex(sources.lexicon);
  return { sources, formIndex, errors: [...errors, ...validateSources(sources, formIndex)] };
}
