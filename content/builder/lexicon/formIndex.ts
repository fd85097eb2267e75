import { memoize } from 'es-toolkit';
import type { InflectedForm } from '../../../src/domain/lexicon';
import { createCandidates } from '../../../src/domain/lookup/candidates';
import { rankMatches } from '../../../src/domain/lookup/rankMatches';
import { LEMMA_TAG, type IndexedForm, type LookupMatch } from '../../../src/domain/lookup/types';
import { createSearchKey } from '../../../src/domain/spanish/text';
import type { SourceError } from '../sources/sourceError';
import { listNominalForms } from './nominalForms';
import type { LexiconRow } from './schema';
import { listVerbForms } from './verbForms';

/** The form_index table in memory, with the app's lookup on top of it. */
export interface FormIndex {
  formsBySearchKey: Map<string, IndexedForm<LexiconRow>[]>;
  findExactMatches: (lowerCaseText: string) => LookupMatch<LexiconRow>[];
  /** Rows whose forms could not be generated. */
  errors: SourceError[];
}

function listForms(row: LexiconRow): InflectedForm[] {
  return [{ form: row.lemma, tag: LEMMA_TAG }, ...(row.pos === 'verb' ? listVerbForms(row) : listNominalForms(row))];
}

export function buildFormIndex(rows: LexiconRow[]): FormIndex {
  const formsBySearchKey = new Map<string, IndexedForm<LexiconRow>[]>();
  const errors: SourceError[] = [];
  for (const entry of rows) {
    try {
      for (const { form, tag } of listForms(entry)) {
        const indexedForm = { form: form.toLowerCase(), tag, entry };
        const searchKey = createSearchKey(indexedForm.form);
        formsBySearchKey.set(searchKey, [...(formsBySearchKey.get(searchKey) ?? []), indexedForm]);
      }
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      errors.push({ location: entry.location, message: error.message });
    }
  }
  const findExactMatches = memoize((text: string) =>
    rankMatches(text, createCandidates(text), formsBySearchKey).filter(match => match.isExact),
  );
  return { formsBySearchKey, findExactMatches, errors };
}
