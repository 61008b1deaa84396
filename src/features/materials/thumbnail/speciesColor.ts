import type { ColorName } from '@/core/theme';

const SPECIES_COLORS: { pattern: RegExp; color: ColorName }[] = [
  { pattern: /\b(walnut|wenge|ebony|rosewood|blackwood|bog oak)\b/i, color: 'woodDeep' },
  {
    pattern: /\b(cherry|mahogany|sapele|padauk|jarrah|cedar|yew|redwood|alder|pear)\b/i,
    color: 'woodRed',
  },
  { pattern: /\b(teak|iroko|elm|chestnut|acacia)\b/i, color: 'woodDark' },
  {
    pattern: /\b(maple|sycamore|ash|birch|pine|spruce|poplar|lime|basswood|holly)\b/i,
    color: 'woodPale',
  },
];

/** Returns the colour in which a board of `species` is drawn. */
export function getSpeciesColor(species: string): ColorName {
  return SPECIES_COLORS.find(({ pattern }) => pattern.test(species))?.color ?? 'woodLight';
}
