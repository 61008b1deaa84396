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
const FRACTION_GLYPHS = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;
const MIXED_NUMBER = /^(?:(\d+)(?: | ?[-+] ?))?(\d+) ?\/ ?([1-9]\d*)$/;

/** Maps fraction glyphs, dashes and quotes to ASCII, "8-foot" to "8 foot" and "and" to a space. */
function normalizeLengthText(text: string): string {
  return normalizeNumericText(
    text.replace(FRACTION_GLYPHS, (glyphs) => ` ${glyphs.normalize('NFKD')} `),
  )
    .toLowerCase()
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-—−]/g, '-')
    .replace(/[′´`]/g, "'")
    .replace(/''|[″“”„]/g, '"')
    .replace(/(\d) ?-(?=[a-z])/g, '$1 ')
    .replace(/ and /g, ' ');
}

function parseMixedNumber(text: string, decimalSeparator: string): Decimal | null {
  const [, whole, numerator, denominator] = MIXED_NUMBER.exec(text.trim()) ?? [];
  if (!numerator || !denominator) {
    const value = parseDecimalInput(text, decimalSeparator);
    return value === null ? null : new Decimal(value);
  }
  const fraction = Decimal.div(numerator, denominator);
  if (!whole) return fraction;
  // "2 8/4" is a count and a thickness, or a typing error, but not a length.
  return fraction.lessThan(1) ? fraction.plus(whole) : null;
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

/**
 * Formats `millimetres` as a mixed number of inches to the nearest 1/32, without a unit.
 * A length that would round to 0, such as a veneer's thickness, becomes the nearest unit fraction.
 */
export function formatInches(millimetres: number): string {
  const inches = Decimal.div(millimetres, MM_PER_INCH);
  const total = roundHalfUp(inches.times(INCH_DENOMINATOR), 0).toNumber();
  if (total === 0 && millimetres > 0) return `1/${Math.round(MM_PER_INCH / millimetres)}`;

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
