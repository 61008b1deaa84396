import { test, type Page } from '@playwright/test';

import { pressControl } from './actions';

/** Playwright cannot operate the directory dialog, so the origin's private directory is picked. */
export async function stubDirectoryPicker(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.assign(window, { showDirectoryPicker: () => navigator.storage.getDirectory() });
  });
}

/** Exports from Settings. Resolves to the path of the downloaded file. */
export async function downloadBackup(page: Page): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, /^Export JSON/);
  const download = await downloadEvent;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}
