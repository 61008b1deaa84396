import { parseHoursInput } from '@/core/hours';

test.each([
  ['1.5', '1.5'],
  ['1,5', '1.5'],
  ['1:30', '1.5'],
  ['1:20', '1.33'],
  ['0:10', '0.17'],
  [':45', '0.75'],
  ['0:00', '0'],
  ['2h', '2'],
  ['1,5 hours', '1.5'],
  ['1h30', '1.5'],
  ['1 h 30 min', '1.5'],
  ['90 min', '1.5'],
])('%j parses as %s hours', (text, expected) => {
  expect(parseHoursInput(text, '.')).toBe(expected);
});

test.each(['', '1:60', '1:5', '1:30:00', '1.5:30', 'h', 'min', '-1', '12abc', '1.2.3h'])(
  '%j gives null',
  (text) => {
    expect(parseHoursInput(text, '.')).toBeNull();
  },
);
