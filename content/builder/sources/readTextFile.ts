import { readFileSync } from 'node:fs';

/** Reads UTF-8 text. TextDecoder removes the byte order mark that spreadsheet programs write. */
export function readTextFile(filePath: string): string {
  return new TextDecoder().decode(readFileSync(filePath));
}
