/** The checks of the phone build that run without Xcode and the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { buildPhoneBundle, MAX_BYTECODE_MEGABYTES, PLATFORMS } from './buildPhoneBundle';

const EXCLUDED_MODULE_PATTERN = /^(content|dev|e2e|test)\/|node_modules\/(react-dom|react-native-web|sql\.js)\//;

interface AutolinkingConfig {
  dependencies: Record<string, { name: string; platforms: Record<string, object | null> }>;
}

function checkAutolinking(): void {
  const output = execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8', stdio: 'pipe' });
  const libraries = Object.values((JSON.parse(output) as AutolinkingConfig).dependencies);
  const unlinkedLibraries = libraries.filter(({ platforms }) => PLATFORMS.some(platform => !platforms[platform]));
  assert.deepEqual(
    unlinkedLibraries.map(({ name }) => name),
    [],
  );
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(): void {
  const outputDirectory = 'build/codegen';
  const generatorPath = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  execFileSync('node', [generatorPath, '--path=.', '--targetPlatform=all', `--outputPath=${outputDirectory}`], {
    stdio: 'pipe',
  });
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const fileName of ['NativeBillingSpec.java', 'AptoSpecs.h']) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.endsWith(fileName)),
      `codegen did not write ${fileName}`,
    );
  }
  console.log('Codegen: billing module generated for both platforms');
}

checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) {
  const { bytecodeMegabytes, modulePaths } = buildPhoneBundle(platform);
  console.log(`${platform}: ${modulePaths.length} modules, ${bytecodeMegabytes.toFixed(2)} MB of bytecode`);
  assert.deepEqual(
    modulePaths.filter(modulePath => EXCLUDED_MODULE_PATTERN.test(modulePath)),
    [],
  );
  assert.ok(bytecodeMegabytes < MAX_BYTECODE_MEGABYTES, `bytecode must be under ${MAX_BYTECODE_MEGABYTES} MB`);
}
