export interface SourceLocation {
  filePath: string;
  lineNumber: number;
}

export interface SourceError {
  location: SourceLocation;
  message: string;
}

export interface ParseResult<TRecord> {
  records: TRecord[];
  errors: SourceError[];
}

export function formatLocation({ filePath, lineNumber }: SourceLocation): string {
  return `${filePath}:${lineNumber}`;
}

export function formatSourceErrors(errors: SourceError[]): string {
  return errors.map(({ location, message }) => `${formatLocation(location)}: ${message}`).join('\n');
}

export function mergeParseResults<TRecord>(results: ParseResult<TRecord>[]): ParseResult<TRecord> {
  return { records: results.flatMap(result => result.records), errors: results.flatMap(result => result.errors) };
}
