import { Decimal } from 'decimal.js';

import { normalizeNumericText, parseDecimalInput, roundHalfUp } from './decimal';

const CLOCK_DURATION = /^(\d*):([0-5]\d)$/;
const UNIT_DURATION = /^(?:([\d.,]+) ?h(?:ou)?r?s?)? ?(?:(\d+) ?(?:m|mins?|minutes?)?)?$/i;

/** Parses "1.5", "1:30", "1 h 30 min" or "90 min" into decimal hours, or returns null. */
export function parseHoursInput(text: string, decimalSeparator: string): string | null {
  const normalizedText = normalizeNumericText(text);
  if (!/[:hm]/i.test(normalizedText)) return parseDecimalInput(normalizedText, decimalSeparator);

  const match = CLOCK_DURATION.exec(normalizedText) ?? UNIT_DURATION.exec(normalizedText);
  if (!match) return null;
  const [, hoursText, minutes = '0'] = match;
  const hours = parseDecimalInput(hoursText || '0', decimalSeparator);
  return hours && roundHalfUp(Decimal.div(minutes, 60), 2).plus(hours).toFixed();
}
