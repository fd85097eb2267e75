import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted paths of the files below directory whose name ends with extension. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(extension))
    .map(relativePath => path.join(directory, relativePath))
    .sort();
}
