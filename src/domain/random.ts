import seedrandom from 'seedrandom';

/** Returns a shuffled copy of items. The same seed always gives the same order. */
export function shuffleWithSeed<T>(items: readonly T[], seed: string): T[] {
  const getRandomNumber = seedrandom.alea(seed);
  return items
    .map(item => ({ item, sortKey: getRandomNumber() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
