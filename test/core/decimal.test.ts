import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from '@/core/decimal';

describe.each(['.', ','])('with the decimal separator "%s"', (separator) => {
  test.each([
    ['35.5', '35.5'],
    ['35,5', '35.5'],
    [' 35.50 ', '35.5'],
    ['1,250.50', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1 250,50', '1250.5'],
    ['1\u202f250,50', '1250.5'],
    ['1’250.50', '1250.5'],
    ['1,25,000.50', '125000.5'],
    ['1,250,000', '1250000'],
    ['1.250.000', '1250000'],
    ['1250,500', '1250.5'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['.5', '0.5'],
    ['5,', '5'],
    ['007', '7'],
    ['0', '0'],
    ['٣٥٫٥', '35.5'],
    ['３５．５', '35.5'],
  ])('%j parses as %s', (text, expected) => {
    expect(parseDecimalInput(text, separator)).toBe(expected);
  });

  test.each([
    '12abc',
    '1e3',
    '1.2.3',
    '',
    ' ',
    '.',
    '-5',
    '1 2',
    '1,2,3',
    '0x10',
    'Infinity',
    '1½',
    '2²',
    '1.250,000.5',
  ])('%j gives null', (text) => {
    expect(parseDecimalInput(text, separator)).toBeNull();
  });

  test('any value with up to 4 fraction digits survives format and parse', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 9_999_999_999_999 }), (tenThousandths) => {
        const value = tenThousandths / 10_000;
        expect(Number(parseDecimalInput(formatDecimalInput(value, separator), separator))).toBe(
          value,
        );
      }),
    );
  });

  test('any text gives null or a canonical decimal', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9., 'e-]{0,10}$/), (text) => {
        expect(String(parseDecimalInput(text, separator))).toMatch(
          /^(null|(0|[1-9]\d*)(\.\d*[1-9])?)$/,
        );
      }),
    );
  });
});

test.each([
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['1.250', '.', '1.25'],
  ['1.250', ',', '1250'],
])('ambiguous %s with the separator "%s" parses as %s', (text, separator, expected) => {
  expect(parseDecimalInput(text, separator)).toBe(expected);
});
