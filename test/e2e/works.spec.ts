import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { chooseFiles, enterText, getControl, pressControl } from './actions';

async function addStep(page, title) {
  await pressControl(page, 'Add step');
  await enterText(page, 'Title', title);
  await pressControl(page, 'Save');
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // The press has to register before the pointer moves.
  await page.waitForTimeout(100);
  await page.mouse.move(to.x, to.y, { steps: 25 });
  await page.waitForTimeout(500);
  await page.mouse.up();
}

/** Adds 4000 × 3000 JPEGs whose EXIF orientation turns them upright. */
async function addGalleryPhotos(page, count) {
  const path = test.info().outputPath('rotated.jpg');
  await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .toFile(path);
  await pressControl(page, 'Photos', 'tab');
  await chooseFiles(page, 'Choose from library', Array(count).fill(path));
  await expect(getControl(page, `Photos ${count}`, 'tab')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressControl(page, 'Add work');
  await enterText(page, 'Title', 'Walnut tray');
  await pressControl(page, 'Save');
});

test('dragging step 3 to the top persists across a reload', async ({ page }) => {
  for (const title of ['Mill', 'Glue', 'Sand']) await addStep(page, title);
  const steps = page.getByRole('button', { name: /^Step \d/ });
  await expect(steps).toHaveCount(3);
  const source = await getControl(page, 'Move Sand').boundingBox();
  const target = await getControl(page, 'Move Mill').boundingBox();

  await dragPointer(
    page,
    { x: source.x + 24, y: source.y + 24 },
    { x: target.x + 24, y: target.y },
  );
  await expect(steps).toHaveText([/Sand/, /Mill/, /Glue/]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(steps).toHaveText([/Sand/, /Mill/, /Glue/]);
});

test('tapping a handle before and after scrolling opens its menu and moves nothing', async ({
  page,
}) => {
  for (let number = 1; number <= 8; number++) await addStep(page, `Cut ${number}`);
  for (const scrollDistance of [0, 200]) {
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, scrollDistance);
    await page.waitForTimeout(1000);
    await getControl(page, 'Move Cut 2').click({ delay: 150 });
    await expect(getControl(page, 'Step 2: Cut 2', 'heading')).toBeVisible();
    await pressControl(page, 'Close');
    await expect(page.getByText('Move up')).toHaveCount(0);
  }
});

test('an instant tap on a handle leaves the other steps pressable', async ({ page }) => {
  for (const title of ['Mill', 'Glue']) await addStep(page, title);
  await pressControl(page, 'Move Mill');
  await expect(page.getByText('Move up')).toBeVisible();
  await pressControl(page, 'Close');
  await pressControl(page, /^Step 2/);
  await expect(getControl(page, 'Title', 'textbox')).toHaveValue('Glue');
});

test('a rotated 4000 × 3000 photo is 1536 × 2048 after a reload', async ({ page }) => {
  await addGalleryPhotos(page, 1);
  await page.reload();
  const cover = page.locator('img').last();
  await expect(cover).toHaveJSProperty('naturalWidth', 1536);
  await expect(cover).toHaveJSProperty('naturalHeight', 2048);
});

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await addGalleryPhotos(page, 2);
  await pressControl(page, /^View photo 1/);
  await expect(page.getByText('1 of 2')).toBeVisible();
  await dragPointer(page, { x: 360, y: 400 }, { x: 20, y: 400 });
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a double tap in the viewer zooms in', async ({ page }) => {
  await addGalleryPhotos(page, 1);
  await pressControl(page, /^View photo 1/);
  await expect(getControl(page, 'Share')).toBeVisible();
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect
    .poll(async () => (await page.locator('img').last().boundingBox()).width)
    .toBeGreaterThan(600);
});
