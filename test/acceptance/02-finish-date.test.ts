import { screen } from 'expo-router/testing-library';

import { works } from '@/db/schema';

import { createFakeServices } from '../fakes/createFakeServices';
import { pickDate, pressControl } from '../support/actions';
import { readRows } from '../support/database';
import { insertWork } from '../support/records';
import { renderApp } from '../support/renderApp';

test('a finishDate before startDate blocks Save and shows the date error', async () => {
  const services = await createFakeServices();
  const work = insertWork(services.database, { startDate: '2024-05-10' });
  await renderApp(services, `/works/${work.id}`);

  await pressControl('Edit work');
  await pickDate('Finish date', '2024-05-01');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The finish date is before the start date.');
  expect(readRows(services.database, works)).toEqual([work]);
});
