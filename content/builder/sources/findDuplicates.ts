import { formatLocation, type SourceError, type SourceLocation } from './sourceError';

/** Returns an error for each record after the first allowedCount records with the same key. */
export function findDuplicates<TRecord extends { location: SourceLocation }>(
  records: TRecord[],
  keyName: string,
  getKey: (record: TRecord) => string,
  allowedCount = 1,
): SourceError[] {
  const locationsByKey = new Map<string, SourceLocation[]>();
  return records.flatMap(record => {
    const key = getKey(record);
    const earlierLocations = locationsByKey.get(key) ?? [];
    if (earlierLocations.length < allowedCount) {
      locationsByKey.set(key, [...earlierLocations, record.location]);
      return [];
    }
    const message = `duplicate ${keyName} "${key}"; also at ${earlierLocations.map(formatLocation).join(', ')}`;
    return { location: record.location, message };
  });
}
