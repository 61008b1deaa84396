import { screen, within } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('saving the first work replaces the empty state with one row that shows its status', async () => {
  await renderApp(await createFakeServices());
  expect(screen.getByText('No works yet')).toBeVisible();

  await pressControl('Add work');
  await enterText('Title', 'Walnut tray');
  await pressControl('In progress', 'radio');
  await pressControl('Save');
  await pressControl('Back');

  const row = screen.getByRole('button', { name: /^Walnut tray/ });
  expect(within(row).getByText('In progress')).toBeVisible();
  expect(screen.queryByText('No works yet')).toBeNull();
});
