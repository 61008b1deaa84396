import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { chooseFiles, getControl, pressControl } from './actions';
import { generateBackup } from '../../scripts/benchmark/generateBackup';

test('a list of 2,000 works has under 40 rows mounted after opening one and going back', async ({
  page,
}) => {
  const backupPath = test.info().outputPath('archive.json');
  await writeFile(backupPath, generateBackup(2000));
  await page.goto('/settings');
  await chooseFiles(page, /^Import JSON/, [backupPath]);
  for (const label of ['Merge', 'Done', 'Back']) await pressControl(page, label);
  const rows = page.getByRole('button', { name: / h$/ });

  await rows.first().click();
  await expect(getControl(page, 'Add step')).toBeVisible();
  await pressControl(page, 'Back');

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});
