/** Starts the API with its worker and stand-ins, the browser preview and, if it is missing, the A1 audio pack's build. */
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const commands = [
  { name: 'server', command: '.venv/bin/python -m dev', cwd: 'server' },
  { name: 'preview', command: 'vite --config dev/vite.config.mts' },
  ...(existsSync('build/packs/A1.json')
    ? []
    : [{ name: 'audio', command: 'nice npm run --silent packs:build -- --level A1' }]),
];

concurrently(commands, { prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
