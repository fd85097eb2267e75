import { escapeRegExp } from 'es-toolkit';
import { readTextFile } from './readTextFile';
import type { SourceLocation } from './sourceError';

/** Returns the first line at or after recordLocation that contains word. */
export function locateWord(recordLocation: SourceLocation, word: string): SourceLocation {
  const wordPattern = new RegExp(`(?<!\\p{Script=Latin})${escapeRegExp(word)}(?!\\p{Script=Latin})`, 'u');
  const lineOffset = readTextFile(recordLocation.filePath)
    .split('\n')
    .slice(recordLocation.lineNumber - 1)
    .findIndex(line => wordPattern.test(line));
  return { ...recordLocation, lineNumber: recordLocation.lineNumber + Math.max(lineOffset, 0) };
}
