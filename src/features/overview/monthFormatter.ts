import type { MonthlyCount } from './monthlyCounts';

interface MonthFormatter {
  /** "J" for the month `2027-01`. */
  formatInitial: (month: string) => string;
  /** The chart's text alternative: "December 2026: none. January 2027: 1 finished, 2 unfinished." */
  describeCounts: (monthlyCounts: MonthlyCount[]) => string;
}

function toMidMonthDate(month: string): Date {
  return new Date(`${month}-15T12:00:00Z`);
}

/** Creates the `Intl` objects once, because their constructors are slow on Hermes. */
export function createMonthFormatter(locale: string): MonthFormatter {
  const initialFormat = new Intl.DateTimeFormat(locale, { month: 'narrow' });
  const nameFormat = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric' });

  function describeMonth({ month, finishedCount, unfinishedCount }: MonthlyCount): string {
    const parts = [
      finishedCount > 0 && `${finishedCount} finished`,
      unfinishedCount > 0 && `${unfinishedCount} unfinished`,
    ].filter(Boolean);
    return `${nameFormat.format(toMidMonthDate(month))}: ${parts.join(', ') || 'none'}.`;
  }

  return {
    formatInitial: (month) => initialFormat.format(toMidMonthDate(month)),
    describeCounts: (monthlyCounts) => monthlyCounts.map(describeMonth).join(' '),
  };
}
