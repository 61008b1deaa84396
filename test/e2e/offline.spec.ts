import { expect, test } from '@playwright/test';

import { enterText, getControl, pressControl } from './actions';
import { visitEveryTab } from '../support/visitEveryTab';

// On a phone the code, fonts and diagrams are inside the app; the preview loads them from its server.
const BUNDLED_FILE_PATH = /^\/($|_expo\/static\/|assets\/)/;

test('visiting every tab and adding records requests only bundled files', async ({
  page,
  baseURL,
}) => {
  const unexpectedUrls = [];
  page.on('websocket', (socket) => unexpectedUrls.push(socket.url()));
  await page.route(/^https?:/, (route) => {
    const url = new URL(route.request().url());
    const isBundledFile = url.origin === baseURL && BUNDLED_FILE_PATH.test(url.pathname);
    if (isBundledFile && route.request().method() === 'GET') return route.continue();
    unexpectedUrls.push(url.href);
    return route.abort();
  });
  await page.goto('/');

  await visitEveryTab({
    pressControl: (name, role) => pressControl(page, name, role),
    enterText: (label, text) => enterText(page, label, text),
  });

  await expect(getControl(page, /^Export JSON/)).toBeVisible();
  expect(unexpectedUrls).toEqual([]);
});
