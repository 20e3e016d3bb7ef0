import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { PREVIEW_URL } from './environment';

export default defineConfig({
  ...baseConfig,
  testDir: '../screenshots',
  testMatch: '*.ts',
  outputDir: '../../test-results',
  // Scenarios share the seeded workspace.
  workers: 1,
  use: {
    ...baseConfig.use,
    viewport: { width: Number(process.env.SCREENSHOT_WIDTH), height: 844 },
    deviceScaleFactor: 2,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [{ name: 'textScale', value: process.env.SCREENSHOT_TEXT_SCALE ?? '1' }],
        },
      ],
    },
  },
});
