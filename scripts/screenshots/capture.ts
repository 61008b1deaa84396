import { test, type Page } from '@playwright/test';

const SETTLE_DELAY_MS = 500;

/** Writes screenshots/`name`.<width>-<colour scheme>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.getByRole('button').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${name}.${test.info().project.name}.png`,
    animations: 'disabled',
  });
}
