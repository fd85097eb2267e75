import { isNode, LineCounter, parseDocument, type Document } from 'yaml';
import type { z } from 'zod';
import type { ParseResult, SourceError, SourceLocation } from './sourceError';

/** Returns the offset of the node at keyPath, or of its nearest ancestor if that key is missing. */
function findNodeOffset(document: Document, keyPath: PropertyKey[]): number {
  if (keyPath.length === 0) return 0;
  const node = document.getIn(keyPath, true);
  return isNode(node) && node.range ? node.range[0] : findNodeOffset(document, keyPath.slice(0, -1));
}

/** Parses a YAML file that holds one record. */
export function parseYaml<TRecord extends object>(
  filePath: string,
  text: string,
  recordSchema: z.ZodType<TRecord>,
): ParseResult<TRecord & { location: SourceLocation }> {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const createError = (offset: number, message: string): SourceError => ({
    location: { filePath, lineNumber: lineCounter.linePos(offset).line },
    message,
  });
  if (document.errors.length > 0) {
    return { records: [], errors: document.errors.map(error => createError(error.pos[0], error.message)) };
  }

  const result = recordSchema.safeParse(document.toJS());
  if (result.success) return { records: [{ ...result.data, location: { filePath, lineNumber: 1 } }], errors: [] };
  return {
    records: [],
    errors: result.error.issues.map(issue =>
      createError(findNodeOffset(document, issue.path), `${issue.path.join('.')}: ${issue.message}`),
    ),
  };
}
