import type { Formatter } from './formatter';
import { normalizeSearchText } from './search';

interface KnownUnit {
  /** The stored form. */
  value: string;
  singular: string;
  plural: string;
  aliases: string[];
}

function defineCountUnit(singular: string, plural: string, aliases: string[] = []): KnownUnit {
  return { value: singular, singular, plural, aliases };
}

function defineSymbolUnit(value: string, symbol: string, aliases: string[]): KnownUnit {
  return { value, singular: symbol, plural: symbol, aliases };
}

function addPlurals(...names: string[]): string[] {
  return names.flatMap((name) => [name, `${name}s`]);
}

const REGULAR_COUNT_UNITS =
  'bag belt board bottle can disc gallon jar pack pair pint quart roll set sheet tin tube'.split(
    ' ',
  );

// Any other unit is stored and shown as the user typed it.
const KNOWN_UNITS = [
  defineSymbolUnit('board_foot', 'bd ft', ['bf', 'bft', 'bdft', 'board foot', 'board feet']),
  defineSymbolUnit('m3', 'm³', addPlurals('cubic metre', 'cubic meter')),
  defineSymbolUnit('m', 'm', addPlurals('metre', 'meter')),
  defineSymbolUnit('ft', 'ft', ['foot', 'feet']),
  defineSymbolUnit('ml', 'ml', addPlurals('millilitre', 'milliliter')),
  defineSymbolUnit('g', 'g', addPlurals('gram')),
  defineSymbolUnit('kg', 'kg', addPlurals('kilo', 'kilogram')),
  defineSymbolUnit('oz', 'oz', addPlurals('ounce')),
  defineSymbolUnit('lb', 'lb', addPlurals('lb', 'pound')),
  defineCountUnit('piece', 'pieces', ['pc', 'pcs', 'each', 'ea']),
  defineCountUnit('litre', 'litres', ['l', 'liter', 'liters']),
  defineCountUnit('box', 'boxes'),
  ...REGULAR_COUNT_UNITS.map((name) => defineCountUnit(name, `${name}s`)),
];

function normalizeSpelling(text: string): string {
  return normalizeSearchText(text.replace(/[.-]/g, ' '));
}

const UNITS_BY_SPELLING = new Map(
  KNOWN_UNITS.flatMap((unit) =>
    [unit.value, unit.plural, ...unit.aliases].map((text) => [normalizeSpelling(text), unit]),
  ),
);

function findKnownUnit(text: string): KnownUnit | undefined {
  return UNITS_BY_SPELLING.get(normalizeSpelling(text));
}

/** Returns the stored form of a typed unit: "Board feet" is "board_foot". */
export function parseUnitInput(text: string): string {
  return findKnownUnit(text)?.value ?? text.trim();
}

/** Returns the singular name of a stored unit: "board_foot" is "bd ft". */
export function formatUnit(unit: string): string {
  return findKnownUnit(unit)?.singular ?? unit;
}

/** Returns the plural name of a stored unit. An empty unit counts pieces. */
export function formatPluralUnit(unit: string): string {
  return findKnownUnit(unit || 'piece')?.plural ?? unit;
}

/** "2 pieces", "12.5 bd ft", or the bare number if `unit` is empty. */
export function formatAmount(amount: number, unit: string, formatter: Formatter): string {
  const { singular = unit, plural = unit } = findKnownUnit(unit) ?? {};
  return formatter.formatCount(amount, singular, plural).trim();
}

/** Ignores letter case and the spellings of a known unit. An empty unit counts pieces. */
export function areUnitsEqual(first: string, second: string): boolean {
  const toKey = (unit: string): string => normalizeSearchText(parseUnitInput(unit)) || 'piece';
  return first === second || toKey(first) === toKey(second);
}

/** Adds the amounts that are in `unit`, and skips the others. */
export function sumAmounts(amounts: { amount: number; unit: string }[], unit: string): number {
  return amounts
    .filter((entry) => areUnitsEqual(entry.unit, unit))
    .reduce((sum, { amount }) => sum + amount, 0);
}
