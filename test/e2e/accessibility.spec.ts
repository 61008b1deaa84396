import { expect, test } from '@playwright/test';

import { findAxeViolations } from './findAxeViolations';

const PATHS = [
  '/',
  '/work-editor',
  '/materials',
  '/timber-editor',
  '/tools',
  '/tool-editor',
  '/knowledge',
  '/reference/through-dovetail',
  '/overview',
  '/settings',
];

for (const colorScheme of ['light', 'dark']) {
  for (const path of PATHS) {
    test(`${path} has no axe violation in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(`${path}?sample&notifications=denied`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      expect(await findAxeViolations(page)).toEqual([]);
    });
  }
}
