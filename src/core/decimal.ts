import { Decimal } from 'decimal.js';

// Arabic-Indic, Persian, Devanagari, Bengali and full-width keypads start their digits here.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

// Groups of three, or Indian groups of two that end in a group of three, with one separator kind.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Maps the digits, separators and spaces of localized keypads to ASCII, and trims `text`. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    })
    .replace(/[٫．]/g, '.')
    .replace(/[’‘٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function parseWithSeparator(text: string, decimalSeparator: string): string | null {
  const [integer = '', fraction = '', ...extraParts] = text.split(decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction) || extraParts.length > 0 || !/\d/.test(text)) {
    return null;
  }
  return new Decimal(`0${integer.replace(/\D/g, '')}.${fraction}0`).toFixed();
}

/**
 * Parses a typed non-negative number into a canonical decimal string, or returns null.
 * Both "." and "," are accepted; `decimalSeparator` only decides ambiguous text such as "1,250".
 */
export function parseDecimalInput(text: string, decimalSeparator: string): string | null {
  const normalizedText = normalizeNumericText(text);
  const commaValue = parseWithSeparator(normalizedText, ',');
  const pointValue = parseWithSeparator(normalizedText, '.');
  return decimalSeparator === ',' ? (commaValue ?? pointValue) : (pointValue ?? commaValue);
}

/** Formats `value` for a text input: all of its digits, no grouping and no exponent. */
export function formatDecimalInput(
  value: Decimal.Value,
  decimalSeparator: string,
  minimumFractionDigits = 0,
): string {
  const decimal = new Decimal(value);
  return decimal
    .toFixed(Math.max(decimal.decimalPlaces(), minimumFractionDigits))
    .replace('.', decimalSeparator);
}

export function roundHalfUp(value: Decimal.Value, fractionDigits: number): Decimal {
  return new Decimal(value).toDecimalPlaces(fractionDigits, Decimal.ROUND_HALF_UP);
}
