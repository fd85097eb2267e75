/** Prints the pack builder's input as one JSON object per line. Arguments, if any, are the audio keys to print. */
import { listAudioScripts } from '../audio/listAudioScripts';
import { loadSources } from '../loadSources';
import { SOURCE_DIRECTORY } from '../paths';
import { formatSourceErrors } from '../sources/sourceError';

const selectedKeys = process.argv.slice(2);
const { sources, errors } = loadSources(SOURCE_DIRECTORY);
if (errors.length > 0) throw new Error(formatSourceErrors(errors));

for (const script of listAudioScripts(sources)) {
  if (selectedKeys.length === 0 || selectedKeys.includes(script.audioKey)) console.log(JSON.stringify(script));
}
