import { screen } from 'expo-router/testing-library';

import { materialUses } from '@/db/schema';
import { getWorkDetail } from '@/db/works';

import { insertCompleteWork } from './completeWork';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/actions';
import { readRows } from '../../support/database';
import { insertCategory } from '../../support/records';
import { renderApp } from '../../support/renderApp';

let database, source, copy;
beforeEach(async () => {
  const services = await createFakeServices();
  database = services.database;
  source = getWorkDetail(
    database,
    insertCompleteWork(services, { categoryId: insertCategory(database).id }).id,
  );
  await renderApp(services, `/works/${source.id}`);
  await pressControl('More actions');
  await pressControl('Build again');
  copy = getWorkDetail(database, screen.getSearchParams().workId);
});

test('the copy is planned, with the same title, category, dimensions and difficulty', () => {
  expect(copy).toMatchObject({
    status: 'planned',
    title: source.title,
    categoryId: source.categoryId,
    lengthMm: 450,
    widthMm: 300,
    heightMm: 45,
    difficulty: 3,
  });
});

test('the copy has no photos, dates, hours or disposition', () => {
  expect(copy).toMatchObject({
    gallery: [],
    coverPhotoId: null,
    startDate: null,
    finishDate: null,
    hours: '0',
    disposition: 'none',
    salePrice: null,
  });
});

test('steps are copied in order, without times or photos', () => {
  expect(copy.steps).toMatchObject([
    { title: 'Mill', description: 'To 10 mm', at: null, photos: [] },
    { title: 'Glue' },
  ]);
});

test('material uses are copied', () => {
  expect(readRows(database, materialUses).filter(({ workId }) => workId === copy.id)).toMatchObject(
    [{ freeText: 'Hide glue', amount: 20, unit: 'g' }],
  );
});

test('only improvement notes are copied', () => {
  expect(copy.workNotes).toMatchObject([{ kind: 'improvement', text: 'Finish the inside first.' }]);
});

test('the source is unchanged', () => {
  expect(getWorkDetail(database, source.id)).toEqual(source);
});
