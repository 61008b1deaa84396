import { getNextMaintenanceDate } from '@/features/reminders/maintenanceSchedule';

import { setTimeZone } from '../../support/device';

const TOOL = {
  intervalDays: 30,
  lastMaintained: '2024-02-01',
  purchaseDate: '2023-02-01',
  createdAt: '2024-05-01T02:00:00.000Z',
};

test.each([
  ['lastMaintained plus the interval, across a leap day', {}, '2024-03-02'],
  ['counted from purchaseDate without lastMaintained', { lastMaintained: null }, '2023-03-03'],
  ['null without an interval', { intervalDays: null }, null],
  ['at most the last four-digit year', { lastMaintained: '9999-12-30' }, '9999-12-31'],
])('the next date is %s', (_title, fields, expected) => {
  expect(getNextMaintenanceDate({ ...TOOL, ...fields })).toBe(expected);
});

test('without either date, the next date is counted from the local date of createdAt', () => {
  setTimeZone('America/Los_Angeles');
  expect(getNextMaintenanceDate({ ...TOOL, lastMaintained: null, purchaseDate: null })).toBe(
    '2024-05-30',
  );
});
