import type { Drawing } from '@/components/LineDrawing';

export const HAND_PLANE_DRAWING: Drawing = [
  { path: 'M6 92h148v16H6z', fill: 'surface' },
  { path: 'M16 98c20-3 34 4 56 1M84 102c20-5 38 2 60-3', isDetail: true },
  { path: 'M24 85c9-9 12-22 3-36-4-1-8-3-8-6 6-5 20-5 26 1-6 9-3 26 9 41z', fill: 'woodDark' },
  { path: 'M119 85l3-11a10 10 0 1 1 8 0l3 11z', fill: 'woodDark' },
  { path: 'M51 35l5-4 42 49-5 4z', fill: 'surface' },
  { path: 'M65 41l5-8 5 3-2 5c10 7 20 20 27 37h-4z', fill: 'surfaceMuted' },
  { path: 'M14 92v-8h38c14 0 14-21 30-21s17 21 32 21h29l3 8z', fill: 'surfaceMuted' },
  { path: 'M79 77a3 3 0 1 0 6 0a3 3 0 1 0-6 0' },
  {
    path: 'M99 67c-8-14-9-34 2-44 10-8 24-2 23 10-1 10-14 13-18 4-2-6 5-10 8-5M102 66c-7-14-8-30 0-39',
    isDetail: true,
  },
];
