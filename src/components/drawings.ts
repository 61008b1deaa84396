import type { Drawing } from './LineDrawing';

export const MAGNIFIER_DRAWING: Drawing = [
  { path: 'M14 46h132v34H14z', fill: 'surfaceMuted' },
  { path: 'M14 56c30-5 50 5 80 0s38-2 52 1M14 70c24 4 52-5 78-1s40 2 54-1', isDetail: true },
  { path: 'M97 75l5-5 25 25a3.5 3.5 0 0 1-5 5z', fill: 'woodDark' },
  { path: 'M48 52a30 30 0 1 0 60 0a30 30 0 1 0-60 0', fill: 'surface' },
  { path: 'M58 48a21 21 0 0 1 16-16', isDetail: true },
];

export const SPLIT_BOARD_DRAWING: Drawing = [
  { path: 'M12 48l62-8-7 10 11 4-8 8 9 8-63 8z', fill: 'surfaceMuted' },
  { path: 'M90 42l59 9-5 30-60-9 8-7-9-6 10-6z', fill: 'surfaceMuted' },
  {
    path: 'M21 57c14-4 24 0 38-5M23 68c12 0 22-5 38-5M101 54c14 0 22 6 38 6M100 65c12 4 24 2 37 6',
    isDetail: true,
  },
  { path: 'M82 30v-9M70 31l-4-7M94 32l5-7M36 98h88' },
];

export const NOTEBOOK_DRAWING: Drawing = [
  {
    path: 'M46 14h58a5 5 0 0 1 5 5v82a5 5 0 0 1-5 5H46a5 5 0 0 1-5-5V19a5 5 0 0 1 5-5z',
    fill: 'surface',
  },
  { path: 'M36 30h11M36 50h11M36 70h11M36 90h11' },
  { path: 'M57 36h39M57 48h39M57 60h32M57 72h22', isDetail: true },
  { path: 'M126 36l9 6-32 46-11 7 2-13z', fill: 'surfaceMuted' },
  { path: 'M94 82l9 6M121 43l9 6' },
];
