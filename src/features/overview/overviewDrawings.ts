import type { Drawing } from '@/components/LineDrawing';

export const GROWTH_RINGS_DRAWING: Drawing = [
  { path: 'M20 50v22c0 19 27 34 60 34s60-15 60-34V50z', fill: 'surfaceMuted' },
  { path: 'M30 74v10M44 83v8M60 87v12M80 89v8M99 87v12M116 82v9M130 74v10', isDetail: true },
  { path: 'M20 50a60 34 0 1 0 120 0a60 34 0 1 0-120 0', fill: 'surface' },
  {
    path: 'M29 49.500a50 27.500 0 1 0 100 0a50 27.500 0 1 0-100 0M39 49a38.500 21 0 1 0 77 0a38.500 21 0 1 0-77 0M47 48.500a29.500 15.500 0 1 0 59 0a29.500 15.500 0 1 0-59 0M58 48a17 9 0 1 0 34 0a17 9 0 1 0-34 0M68 48a6 3 0 1 0 12 0a6 3 0 1 0-12 0',
    isDetail: true,
  },
  { path: 'M122 74l-12-9-7-2-7-5' },
];
