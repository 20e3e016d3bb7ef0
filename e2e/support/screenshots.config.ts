import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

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
  },
});
