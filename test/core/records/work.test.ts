import { EMPTY_WORK_FIELDS, workFieldsSchema } from '@/core/records/work';

function parseWork(fields) {
  return workFieldsSchema.safeParse({ ...EMPTY_WORK_FIELDS, title: 'Tray', ...fields });
}

test.each([
  { hours: '9999' },
  { hours: '0.25' },
  { lengthMm: 100_000 },
  { lengthMm: 0.5 },
  { difficulty: 5 },
  { disposition: 'sold', salePrice: '0' },
  { startDate: '2024-05-10', finishDate: '2024-05-10' },
])('%j is valid', (fields) => {
  expect(parseWork(fields).data).toMatchObject(fields);
});

test.each([
  [{ title: '   ' }, 'title'],
  [{ hours: '9999.01' }, 'hours'],
  [{ hours: '1.255' }, 'hours'],
  [{ hours: '-1' }, 'hours'],
  [{ lengthMm: 0 }, 'lengthMm'],
  [{ widthMm: 100_000.1 }, 'widthMm'],
  [{ difficulty: 6 }, 'difficulty'],
  [{ startDate: '2023-02-29' }, 'startDate'],
  [{ disposition: 'sold' }, 'salePrice'],
  [{ disposition: 'sold', salePrice: '1000000000' }, 'salePrice'],
])('%j has an issue at %s', (fields, expectedPath) => {
  expect(parseWork(fields).error.issues[0].path).toEqual([expectedPath]);
});

test.each([
  ['title', 200],
  ['notes', 20_000],
])('%s holds at most %i characters', (name, limit) => {
  expect(parseWork({ [name]: 'a'.repeat(limit) }).success).toBe(true);
  expect(parseWork({ [name]: 'a'.repeat(limit + 1) }).success).toBe(false);
});

test('title is trimmed', () => {
  expect(parseWork({ title: ' Tray ' }).data.title).toBe('Tray');
});

test.each([
  ['kept', { salePrice: null, recipient: null }],
  ['sold', { salePrice: '80', recipient: null }],
  ['gifted', { salePrice: null, recipient: 'Ana' }],
])('disposition %s stores %j', (disposition, expected) => {
  expect(parseWork({ disposition, salePrice: '80', recipient: 'Ana' }).data).toMatchObject(
    expected,
  );
});
