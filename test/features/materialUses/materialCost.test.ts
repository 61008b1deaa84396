import { getMaterialCost } from '@/features/materialUses/materialCost';

function createUse(amount, unit, unitPrice) {
  return { amount, unit, item: { unit: 'piece', unitPrice } };
}

test('the total is the sum of amount × unit price', () => {
  const { total } = getMaterialCost([
    createUse(1.5, 'piece', '35.50'),
    createUse(500, 'piece', '0.012'),
  ]);
  expect(total.toFixed()).toBe('59.25');
});

test.each([
  ['free text', { amount: 1, unit: 'piece', item: null }, 1, 0],
  ['an item without a price', createUse(1, 'piece', null), 1, 0],
  ['an item without a price in another unit', createUse(1, 'm3', null), 1, 0],
  ['a priced item in another unit', createUse(1, 'm3', '5'), 0, 1],
  ['an item with a price of 0', createUse(1, 'piece', '0'), 0, 0],
])(
  'a use of %s adds nothing and is counted by its reason',
  (_, use, unpricedCount, otherUnitCount) => {
    const { total, ...counts } = getMaterialCost([use]);
    expect(total.toFixed()).toBe('0');
    expect(counts).toEqual({ unpricedCount, otherUnitCount });
  },
);
