import { EMPTY_TIMBER_FIELDS, timberFieldsSchema } from '@/core/records/timber';

function getInvalidFieldNames(fields) {
  const { error } = timberFieldsSchema.safeParse({
    ...EMPTY_TIMBER_FIELDS,
    species: 'Oak',
    ...fields,
  });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('every moisturePct from 0 to 100 in tenths is accepted', () => {
  const values = Array.from({ length: 1001 }, (_, tenths) => tenths / 10);
  expect(values.flatMap((moisturePct) => getInvalidFieldNames({ moisturePct }))).toEqual([]);
});

test.each([
  ['moisturePct', 100.1],
  ['moisturePct', 9.55],
  ['moisturePct', -0.1],
  ['species', '  '],
  ['quantity', -1],
  ['thicknessMm', 0],
  ['lengthMm', 100_001],
  ['unitPrice', '0.00001'],
  ['unit', 'litre'],
])('%s %j is refused', (name, value) => {
  expect(getInvalidFieldNames({ [name]: value })).toEqual([name]);
});
