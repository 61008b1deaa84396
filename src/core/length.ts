import { Decimal } from 'decimal.js';

import {
  formatDecimalInput,
  normalizeNumericText,
  parseDecimalInput,
  roundHalfUp,
} from './decimal';
import type { UnitSystem } from './preferences';

export const MM_PER_INCH = 25.4;
const INCH_DENOMINATOR = 32;
// 1/64 in is 0.396875 mm, so six digits store every common fraction exactly.
const STORED_FRACTION_DIGITS = 6;

const METRIC_UNITS = [
  { suffix: /(mm|millimet(re|er)s?)\.?$/, millimetres: 1 },
  { suffix: /(cm|centimet(re|er)s?)\.?$/, millimetres: 10 },
  { suffix: /(m|met(re|er)s?)\.?$/, millimetres: 1000 },
];
const FEET_AND_INCHES =
  /^(?:(.+?) ?(?:'|ft\.?|foot|feet)(?: ?[-,](?=.))? ?)?(?:(.+?) ?(?:"|ins?\.?|inch(?:es)?)?)?$/;
const MIXED_NUMBER = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?([1-9]\d*)$/;

function normalizeLengthText(text: string): string {
  return normalizeNumericText(text.replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD')}`))
    .toLowerCase()
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-—]/g, '-')
    .replace(/[′´`]/g, "'")
    .replace(/''|[″“”„]/g, '"');
}

function parseMixedNumber(text: string, decimalSeparator: string): Decimal | null {
  const [, whole = '0', numerator, denominator] = MIXED_NUMBER.exec(text.trim()) ?? [];
  if (numerator && denominator) return Decimal.div(numerator, denominator).plus(whole);
  const value = parseDecimalInput(text, decimalSeparator);
  return value === null ? null : new Decimal(value);
}

function parseMillimetres(
  text: string,
  unitSystem: UnitSystem,
  decimalSeparator: string,
): Decimal | null {
  const bareNumber = parseDecimalInput(text, decimalSeparator);
  if (bareNumber !== null)
    return Decimal.mul(bareNumber, unitSystem === 'metric' ? 1 : MM_PER_INCH);

  const metricUnit = METRIC_UNITS.find(({ suffix }) => suffix.test(text));
  if (metricUnit) {
    const value = parseMixedNumber(text.replace(metricUnit.suffix, ''), decimalSeparator);
    return value && value.times(metricUnit.millimetres);
  }

  const [, feetText, inchesText] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feetText && !inchesText) return null;
  const feet = parseMixedNumber(feetText ?? '0', decimalSeparator);
  const inches = parseMixedNumber(inchesText ?? '0', decimalSeparator);
  return feet && inches && feet.times(12).plus(inches).times(MM_PER_INCH);
}

/**
 * Parses a typed length into millimetres, or returns null.
 * A bare number is in `unitSystem`; a bare fraction is in inches in either system.
 */
export function parseLengthInput(
  text: string,
  unitSystem: UnitSystem,
  decimalSeparator: string,
): number | null {
  const millimetres = parseMillimetres(normalizeLengthText(text), unitSystem, decimalSeparator);
  return millimetres && roundHalfUp(millimetres, STORED_FRACTION_DIGITS).toNumber();
}

/** Formats `millimetres` as a mixed number of inches to the nearest 1/32, without a unit. */
export function formatInches(millimetres: number): string {
  const total = Math.round((millimetres / MM_PER_INCH) * INCH_DENOMINATOR);
  const whole = Math.floor(total / INCH_DENOMINATOR);
  let numerator = total % INCH_DENOMINATOR;
  if (numerator === 0) return String(whole);

  let denominator = INCH_DENOMINATOR;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return whole === 0 ? `${numerator}/${denominator}` : `${whole} ${numerator}/${denominator}`;
}

export function formatLengthInput(
  millimetres: number,
  unitSystem: UnitSystem,
  decimalSeparator: string,
): string {
  return unitSystem === 'metric'
    ? formatDecimalInput(millimetres, decimalSeparator)
    : formatInches(millimetres);
}
