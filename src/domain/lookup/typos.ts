const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;

/** Returns the keys one deletion, transposition, substitution or insertion away from a key of the letters a–z. */
export function listOneEditKeys(searchKey: string): string[] {
  if (!/^[a-z]+$/.test(searchKey) || searchKey.length < MIN_WORD_LENGTH || searchKey.length > MAX_WORD_LENGTH)
    return [];
  const keys = new Set<string>();
  for (let index = 0; index <= searchKey.length; index++) {
    const head = searchKey.slice(0, index);
    const tail = searchKey.slice(index);
    keys.add(head + tail.slice(1));
    keys.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) keys.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  keys.delete(searchKey);
  return [...keys];
}
