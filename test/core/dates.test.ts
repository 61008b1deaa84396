import * as fc from 'fast-check';

import { getToday, toCalendarDate, toLocalDate } from '@/core/dates';

import { setTimeZone } from '../support/device';

const calendarDates = fc
  .date({ min: new Date('0001-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Sao_Paulo'])(
  'any calendar date survives conversion to Date and back in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(calendarDates, (date) => {
        expect(toCalendarDate(toLocalDate(date))).toBe(date);
      }),
    );
  },
);

test.each([
  ['America/Los_Angeles', '2024-05-10T02:00:00Z', '2024-05-09'],
  ['Pacific/Auckland', '2024-05-10T20:00:00Z', '2024-05-11'],
])('getToday in %s at %s is %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(instant) });
  expect(getToday()).toBe(expected);
});

test('toLocalDate keeps a year below 100', () => {
  expect(toLocalDate('0024-05-10').getFullYear()).toBe(24);
});
