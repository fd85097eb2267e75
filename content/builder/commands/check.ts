/** Usage: content:check [file ...]. Validates all sources and reports the errors in the given files, or in all. */
import path from 'node:path';
import { loadContent } from '../loadContent';
import { SOURCE_DIRECTORY } from '../paths';
import { formatSourceErrors } from '../sources/sourceError';

const selectedPaths = process.argv.slice(2).map(filePath => path.resolve(filePath));
const errors = loadContent(SOURCE_DIRECTORY).errors.filter(
  error => selectedPaths.length === 0 || selectedPaths.includes(path.resolve(error.location.filePath)),
);

console.log(errors.length === 0 ? 'No content errors.' : formatSourceErrors(errors));
process.exitCode = errors.length === 0 ? 0 : 1;
