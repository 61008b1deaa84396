import { createTimelineEntries, insertYearHeadings } from '@/features/overview/timeline';

import { setTimeZone } from '../../support/device';

function createWork(fields) {
  return {
    id: 'work',
    status: 'in_progress',
    startDate: null,
    finishDate: null,
    createdAt: '2026-03-01T12:00:00.000Z',
    ...fields,
  };
}

test.each([
  ['finished', '2026-04-01', '2026-05-01', 'finished', '2026-05-01'],
  ['collected', '2026-04-01', '2026-05-01', 'finished', '2026-05-01'],
  ['finished', '2026-04-01', null, 'started', '2026-04-01'],
  ['in_progress', '2026-04-01', '2026-05-01', 'started', '2026-04-01'],
  ['planned', '2026-04-01', null, 'planned', '2026-04-01'],
  ['finished', null, null, 'added', '2026-03-01'],
])(
  'status %s with startDate %s and finishDate %s gives the event %s on %s',
  (status, startDate, finishDate, event, date) => {
    const [entry] = createTimelineEntries([createWork({ status, startDate, finishDate })]);

    expect(entry).toMatchObject({ event, date });
  },
);

test.each([
  ['America/New_York', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('a work without dates uses the local date of createdAt in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  const [entry] = createTimelineEntries([createWork({ createdAt: '2027-01-01T02:00:00.000Z' })]);

  expect(entry.date).toBe(expectedDate);
});

test('entries are sorted latest first under a heading for each year that has works', () => {
  const works = [
    createWork({ id: 'oldest', startDate: '2024-12-31' }),
    createWork({ id: 'latest', startDate: '2026-12-31' }),
    createWork({ id: 'middle', startDate: '2026-01-01' }),
  ];

  expect(insertYearHeadings(createTimelineEntries(works))).toMatchObject([
    { id: '2026', workCount: 2 },
    { id: 'latest' },
    { id: 'middle' },
    { id: '2024', workCount: 1 },
    { id: 'oldest' },
  ]);
});
