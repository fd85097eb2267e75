import path from 'node:path';
import type { ParseResult, SourceLocation } from '../sources/sourceError';

export interface Scene {
  id: string;
  image: string;
  description: string;
  location: SourceLocation;
}

const DESCRIPTION_PATTERN = /<desc>([^<]+)<\/desc>/;

/** Parses an SVG file whose desc element holds the Spanish description for the examiner and for screen readers. */
export function parseScene(filePath: string, svg: string): ParseResult<Scene> {
  const location = { filePath, lineNumber: 1 };
  const description = DESCRIPTION_PATTERN.exec(svg)?.[1]?.replace(/\s+/g, ' ').trim();
  if (!description) return { records: [], errors: [{ location, message: 'a scene must have a <desc> element' }] };
  const image = svg
    .replace(DESCRIPTION_PATTERN, '')
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
  return { records: [{ id: path.basename(filePath, '.svg'), image, description, location }], errors: [] };
}
