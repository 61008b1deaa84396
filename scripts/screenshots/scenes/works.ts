import { test } from '@playwright/test';

import { enterText, pressControl } from '../../../test/e2e/actions';
import { captureScreen } from '../capture';

test('first work', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'works-empty');
  await pressControl(page, 'Add work');
  await pressControl(page, 'Save');
  await captureScreen(page, 'work-editor-error');
  await enterText(page, 'Title', 'Walnut tray');
  await pressControl(page, /^Category:/);
  await captureScreen(page, 'category-picker-empty');
  await pressControl(page, 'Add “Kitchen”');
  await enterText(page, 'Length', '45 cm');
  await enterText(page, 'Width', '300');
  await enterText(page, 'Height', '45');
  await pressControl(page, 'Sold', 'radio');
  await enterText(page, 'Sale price', '80');
  await captureScreen(page, 'work-editor-end');
  await pressControl(page, 'Save');
  await pressControl(page, 'Start');
  await captureScreen(page, 'work-detail-empty');
  await pressControl(page, 'Add time');
  await captureScreen(page, 'add-time');
});
