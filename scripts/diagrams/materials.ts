import { type ColorScheme, palettes } from '@/core/theme';

import { mixColors } from '../drawing/color';

export type Material =
  | 'lightWood'
  | 'darkWood'
  | 'insertWood'
  | 'firstCoat'
  | 'secondCoat'
  | 'thirdCoat'
  | 'accent'
  | 'steel'
  | 'brass'
  | 'stone'
  | 'abrasive'
  | 'cloth';

const FINISH_COLOR = '#A85F14';

/** Outlines and pencil marks lie on wood, so they are dark in both colour schemes. */
export const INK_COLOR = palettes.light.text;

export function getMaterialColors(scheme: ColorScheme): Record<Material, string> {
  const { woodLight, woodDark } = palettes[scheme];
  return {
    lightWood: woodLight,
    // Lighter than the dark palette's token, so that shaded faces stand out from a dark card.
    darkWood: mixColors(woodDark, palettes.light.woodDark, 0.7),
    insertWood: mixColors(woodLight, '#B4500F', 0.6),
    firstCoat: mixColors(woodLight, FINISH_COLOR, 0.3),
    secondCoat: mixColors(woodLight, FINISH_COLOR, 0.6),
    thirdCoat: mixColors(woodLight, FINISH_COLOR, 0.95),
    accent: mixColors(
      palettes.light.primary,
      palettes.dark.primary,
      scheme === 'light' ? 0.1 : 0.6,
    ),
    steel: '#B4BCC2',
    brass: '#D2A73F',
    stone: '#7F9188',
    abrasive: '#9A4434',
    cloth: '#E9E4DA',
  };
}
