import { screen } from 'expo-router/testing-library';

import { countRecords } from '@/db/archive';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { visitEveryTab } from '../support/visitEveryTab';

test('visiting every tab and adding records calls no network API', async () => {
  const networkApi = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: networkApi });
  }
  const services = await createFakeServices();
  await renderApp(services);

  await visitEveryTab({ pressControl, enterText });

  expect(screen.getByRole('button', { name: /^Export JSON/ })).toBeVisible();
  expect(countRecords(services.database)).toMatchObject({
    works: 1,
    timbers: 1,
    tools: 1,
    steps: 1,
  });
  expect(networkApi).not.toHaveBeenCalled();
});
