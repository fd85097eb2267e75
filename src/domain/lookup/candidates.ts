import { createSearchKey } from '../spanish/text';
import { createDerivedCandidates } from './derivedCandidates';
import type { Candidate } from './types';
import { createEncliticCandidates, createVerbPhraseCandidates } from './verbCandidates';

/** Returns the hypotheses to test against the form index for a query that normalizeInput has normalized. */
export function createCandidates(query: string): Candidate[] {
  const searchKey = createSearchKey(query);
  return [
    { searchKey, analyze: ({ form, tag }) => ({ spelling: form, tag }) },
    ...createEncliticCandidates(searchKey),
    ...createVerbPhraseCandidates(searchKey),
    ...createDerivedCandidates(query),
  ];
}
