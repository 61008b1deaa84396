import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 4173;

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    cwd: __dirname,
    url: `http://127.0.0.1:${PORT}`,
  },
});
