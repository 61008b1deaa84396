import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** The last match is the one in the topmost screen or sheet. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await getControl(page, name, role).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await getControl(page, label, 'textbox')
    .or(getControl(page, label, 'searchbox'))
    .fill(text);
}

/** Presses the button `name` and answers the file dialog that it opens with `paths`. */
export async function chooseFiles(
  page: Page,
  name: string | RegExp,
  paths: string[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, name);
  await (await fileChooser).setFiles(paths);
}
