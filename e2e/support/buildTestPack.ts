import { execSync } from 'node:child_process';
import { range } from 'es-toolkit';
import { PACK_DIRECTORY } from './environment';

/** Builds an A1 pack of twelve readings, which is large enough to need a second download range. */
export default function buildTestPack(): void {
  const audioKeys = range(1, 13).map(number => `a1-text-${String(number).padStart(2, '0')}`);
  const input = execSync(`npx tsx content/builder/commands/listAudioScripts.ts ${audioKeys.join(' ')}`);
  execSync(`.venv/bin/python -m pack_builder --level A1 --output-directory "${PACK_DIRECTORY}"`, {
    cwd: 'server',
    input,
    stdio: 'pipe',
  });
}
