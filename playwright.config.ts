import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, PACK_DIRECTORY, PREVIEW_PORT } from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SCREEN_TESTS = 'screens/*.spec.ts';
const env = { API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT), PACK_DIRECTORY };

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildTestPack.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: LARGE_PHONE,
    timezoneId: 'Asia/Taipei',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  projects: [
    { name: 'journeys', testIgnore: SCREEN_TESTS },
    { name: 'screens-light', testMatch: SCREEN_TESTS, use: { language: 'zh-Hant' } },
    { name: 'screens-dark', testMatch: SCREEN_TESTS, use: { language: 'zh-Hans', colorScheme: 'dark' } },
    { name: 'screens-small-en', testMatch: SCREEN_TESTS, use: { language: 'en', viewport: SMALL_PHONE } },
    { name: 'screens-small-ja', testMatch: SCREEN_TESTS, use: { language: 'ja', viewport: SMALL_PHONE } },
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev --end-to-end',
      cwd: 'server',
      url: `http://127.0.0.1:${API_PORT}/ready`,
      env: { ...env, MODEL_BASE_URL: `http://127.0.0.1:${API_PORT + 1}/v1` },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: 'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
      url: `http://localhost:${PREVIEW_PORT}`,
      env,
      timeout: 180_000,
    },
  ],
});
