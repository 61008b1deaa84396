import { materialUseFieldsSchema } from '@/core/records/materialUse';

function isValid(fields) {
  return materialUseFieldsSchema.safeParse({ amount: 1, unit: 'piece', ...fields }).success;
}

test.each([{ timberId: 'a' }, { hardwareId: 'b' }, { freeText: 'Felt' }])(
  'a use of %j is accepted',
  (fields) => {
    expect(isValid(fields)).toBe(true);
  },
);

test.each([{}, { freeText: '  ' }, { timberId: 'a', hardwareId: 'b' }])(
  'a use of %j is refused',
  (fields) => {
    expect(isValid(fields)).toBe(false);
  },
);
