import { sumPrices } from '@/core/money';

test('500 at 0.012 total 6.00', () => {
  expect(sumPrices([{ quantity: 500, unitPrice: '0.012' }]).total.toFixed(2)).toBe('6.00');
});

test('lines are added without binary rounding error', () => {
  const lines = [
    { quantity: 0.1, unitPrice: '1' },
    { quantity: 0.2, unitPrice: '1' },
  ];
  expect(sumPrices(lines).total.toFixed()).toBe('0.3');
});

test('lines are not rounded before they are added', () => {
  expect(sumPrices(Array(3).fill({ quantity: 1, unitPrice: '0.004' })).total.toFixed()).toBe(
    '0.012',
  );
});

test('the largest quantity and price multiply exactly', () => {
  const { total } = sumPrices([{ quantity: 999_999_999.9999, unitPrice: '999999999.9999' }]);
  expect(total.toFixed()).toBe('999999999999800000.00000001');
});

test('a null price counts as unpriced and a price of 0 does not', () => {
  const lines = [
    { quantity: 1, unitPrice: null },
    { quantity: 1, unitPrice: '0' },
  ];
  expect(sumPrices(lines).unpricedCount).toBe(1);
});
