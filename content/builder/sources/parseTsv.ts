import { zipObject } from 'es-toolkit';
import type { z } from 'zod';
import { mergeParseResults, type ParseResult, type SourceLocation } from './sourceError';

/** Parses unquoted tab-separated text whose first line names the columns. Blank lines are skipped. */
export function parseTsv<TRow extends object>(
  filePath: string,
  text: string,
  rowSchema: z.ZodType<TRow>,
): ParseResult<TRow & { location: SourceLocation }> {
  const [headerLine = '', ...lines] = text.split(/\r?\n/);
  const columnNames = headerLine.split('\t');

  return mergeParseResults(
    lines.map((line, lineIndex) => {
      if (line.trim() === '') return { records: [], errors: [] };
      const location = { filePath, lineNumber: lineIndex + 2 };
      const cells = line.split('\t');
      if (cells.length !== columnNames.length) {
        const message = `expected ${columnNames.length} tab-separated cells; found ${cells.length}`;
        return { records: [], errors: [{ location, message }] };
      }
      const result = rowSchema.safeParse(zipObject(columnNames, cells));
      if (result.success) return { records: [{ ...result.data, location }], errors: [] };
      const errors = result.error.issues.map(issue => ({
        location,
        message: `${issue.path.join('.')}: ${issue.message}`,
      }));
      return { records: [], errors };
    }),
  );
}
