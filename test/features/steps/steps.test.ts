import { screen } from 'expo-router/testing-library';

import { photos } from '@/db/schema';
import { listSteps } from '@/db/steps';

import { createFakeServices } from '../../fakes/createFakeServices';
import { enterText, pickDate, pressControl } from '../../support/actions';
import { readRows } from '../../support/database';
import { setTimeZone } from '../../support/device';
import { CREATED_AT, insertStep, insertWork } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { insertPhotoWithFile } from '../photos/photoFixtures';

let services, workId;
const readSteps = () => listSteps(services.database, workId);

beforeEach(async () => {
  services = await createFakeServices();
  workId = insertWork(services.database).id;
  const [firstStep] = ['Mill', 'Glue', 'Sand'].map((title, order) =>
    insertStep(services.database, { workId, title, order }),
  );
  insertPhotoWithFile(services, { ownerType: 'step', ownerId: firstStep.id });
  jest.useFakeTimers({ now: new Date('2024-06-15T10:00:00Z') });
  await renderApp(services, `/works/${workId}`);
});

test('three taps and a title append a step with a photo and the current time', async () => {
  await pressControl('Add step');
  await enterText('Title', 'Oil');
  await pressControl('Take photo');
  await pressControl('Save');
  expect(readSteps()[3]).toMatchObject({
    title: 'Oil',
    at: expect.stringMatching(/^2024-06-15T10:00/),
    photos: [{ width: 2048 }],
  });
});

test('a picked local time is stored in UTC', async () => {
  setTimeZone('America/Los_Angeles');
  await pressControl('Step 2: Glue');
  await pickDate('Date and time', '2024-05-10T18:30');
  await pressControl('Save');
  expect(readSteps()[1]).toMatchObject({ title: 'Glue', at: '2024-05-11T01:30:00.000Z' });
});

test.each([
  ['Move up', ['Glue', 'Mill', 'Sand']],
  ['Move down', ['Mill', 'Sand', 'Glue']],
])('"%s" on step 2 gives %j', async (label, expected) => {
  await pressControl('Move Glue');
  await pressControl(label);
  expect(readSteps().map(({ title }) => title)).toEqual(expected);
});

test('a move leaves updatedAt of an unmoved step unchanged', async () => {
  await pressControl('Move Glue');
  await pressControl('Move up');
  expect(readSteps()[2].updatedAt).toBe(CREATED_AT);
});

test.each([
  ['Mill', 'Move up'],
  ['Sand', 'Move down'],
])('the end step %s has "%s" disabled', async (title, label) => {
  await pressControl(`Move ${title}`);
  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('deleting a step deletes its photo rows and files', async () => {
  await pressControl('Move Mill');
  await pressControl('Delete step');
  expect(screen.getByText(/and its 1 photo/)).toBeVisible();
  await pressControl('Delete');
  expect(readSteps()).toHaveLength(2);
  expect([...readRows(services.database, photos), ...services.photoStore.fileUris]).toEqual([]);
});
