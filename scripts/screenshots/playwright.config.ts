import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  use: {
    ...baseConfig.use,
    // A browser reports no local currency, where a phone with this locale would report pounds.
    storageState: {
      cookies: [],
      origins: [
        {
          origin: baseConfig.use?.baseURL ?? '',
          localStorage: [{ name: 'preferences', value: JSON.stringify({ currency: 'GBP' }) }],
        },
      ],
    },
  },
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
