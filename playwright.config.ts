import { defineConfig } from '@playwright/test';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './dev/paths';
import {
  API_URL,
  findChromium,
  getDatabaseUrl,
  PORT_OFFSET,
  PREVIEW_URL,
} from './e2e/support/environment';

const sharedServerOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: 240_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: './e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  // Each test has a workspace of its own.
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'es-CO',
    timezoneId: 'America/Bogota',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...sharedServerOptions,
      name: 'server',
      command: 'server/.venv/bin/python -m dev.server --reset',
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        DEV_PORT_OFFSET: String(PORT_OFFSET),
        PYTHONPATH: SERVER_DIRECTORY,
      },
    },
    {
      ...sharedServerOptions,
      name: 'preview',
      command:
        'tsx e2e/support/buildPreview.ts && vite preview --config=dev/preview/vite.config.ts --logLevel=silent',
      url: PREVIEW_URL,
      env: { DEV_PORT_OFFSET: String(PORT_OFFSET) },
    },
  ],
});
