import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../fakes/createFakeServices';
import { enterText, getControlNames, pressControl } from '../../support/actions';
import { insertWork, insertWorkNote } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const getNotes = () => getControlNames(/^(Reflection|Improvement) · /);

beforeEach(async () => {
  const services = await createFakeServices();
  const { workId } = insertWorkNote(services.database, {
    workId: insertWork(services.database).id,
    text: 'Tight mitres.',
  });
  jest.useFakeTimers({ now: new Date('2024-06-15T10:00:00Z') });
  await renderApp(services, `/works/${workId}`);
  await pressControl('Notes 1', 'tab');
});

test('a new note is listed first, with its kind and date', async () => {
  await pressControl('Add note');
  await pressControl('Improvement', 'radio');
  await enterText('Note', 'Use less glue.');
  await pressControl('Save');
  expect(getNotes()).toEqual([
    'Improvement · 15 Jun 2024 · Use less glue.',
    'Reflection · 1 May 2024 · Tight mitres.',
  ]);
});

test('an edited note keeps its date', async () => {
  await pressControl(/Tight mitres/);
  await enterText('Note', 'Very tight mitres.');
  await pressControl('Save');
  expect(getNotes()).toEqual(['Reflection · 1 May 2024 · Very tight mitres.']);
});

test('a blank note is refused', async () => {
  await pressControl('Add note');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Write a few words first.');
});

test('deleting the only note shows the empty state', async () => {
  await pressControl(/Tight mitres/);
  await pressControl('Delete note');
  await pressControl('Delete');
  expect(screen.getByText('No notes yet')).toBeVisible();
});
