import { countWorksPerMonth } from '@/features/overview/monthlyCounts';

function getMonths(today) {
  return countWorksPerMonth([], today).map(({ month }) => month);
}

function getNonZeroMonths(entries, today) {
  return countWorksPerMonth(entries, today).filter(
    (counts) => counts.finishedCount + counts.unfinishedCount > 0,
  );
}

test('the window on 1 January runs from the previous February', () => {
  expect(getMonths('2027-01-01').join(' ')).toBe(
    '2026-02 2026-03 2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01',
  );
});

test('the window on 31 December is the calendar year', () => {
  expect(getMonths('2026-12-31').join(' ')).toBe(
    '2026-01 2026-02 2026-03 2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12',
  );
});

test.each(['01', '03', '05', '07', '08', '10'])(
  'the window on 2027-%s-31 equals the window on the first of that month',
  (month) => {
    expect(getMonths(`2027-${month}-31`)).toEqual(getMonths(`2027-${month}-01`));
  },
);

test('only dates from the first day to the last day of the window are counted', () => {
  const entries = ['2026-01-31', '2026-02-01', '2027-01-31', '2027-02-01'].map((date) => ({
    date,
    isFinished: true,
  }));

  expect(getNonZeroMonths(entries, '2027-01-07')).toEqual([
    { month: '2026-02', finishedCount: 1, unfinishedCount: 0 },
    { month: '2027-01', finishedCount: 1, unfinishedCount: 0 },
  ]);
});

test('a month counts finished and unfinished works separately', () => {
  const entries = [true, false, false].map((isFinished) => ({ date: '2026-12-10', isFinished }));

  expect(getNonZeroMonths(entries, '2027-01-07')).toEqual([
    { month: '2026-12', finishedCount: 1, unfinishedCount: 2 },
  ]);
});
