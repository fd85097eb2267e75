import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const MAX_BYTECODE_MEGABYTES = 6;

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

interface PhoneBundle {
  bytecodeMegabytes: number;
  /** Relative to the repository root. */
  modulePaths: string[];
}

/** Builds the release JavaScript bundle and its Hermes bytecode, which needs no platform SDK. */
export function buildPhoneBundle(platform: (typeof PLATFORMS)[number]): PhoneBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = [
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('npx', ['react-native', 'bundle', ...options], {
    env: { ...process.env, APTO_API_URL: 'https://api.example.com' },
    stdio: 'pipe',
  });
  execFileSync(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return {
    bytecodeMegabytes: statSync(`${bundlePath}.hbc`).size / 1e6,
    modulePaths: sources.map(source => path.relative('.', source)),
  };
}
