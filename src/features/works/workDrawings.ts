import type { Drawing } from '@/components/LineDrawing';

export const WORKBENCH_DRAWING: Drawing = [
  { path: 'M34 86h94v7H34z', fill: 'surfaceMuted' },
  { path: 'M30 62h11v46H30zM120 62h11v46h-11z', fill: 'surfaceMuted' },
  { path: 'M14 49h134v13H14z', fill: 'surface' },
  { path: 'M50 54c14-2 24 3 40 1M98 57c14-4 26 1 42-2', isDetail: true },
  { path: 'M26 49h19v24l-4 9H30l-4-9z', fill: 'surfaceMuted' },
  { path: 'M22 75l27-14' },
  { path: 'M31.5 68a4 4 0 1 0 8 0a4 4 0 1 0-8 0', fill: 'surface' },
  {
    path: 'M69 40c3-6 4-11 0-17 4-3 10-2 12 1-4 4-4 10-1 16zM105 40l1-5a4.5 4.5 0 1 1 4 0l1 5z',
    fill: 'woodDark',
  },
  { path: 'M82 20l3-2 15 22h-5z', fill: 'surface' },
  { path: 'M64 49v-8h14c7 0 7-7 14-7s6 7 12 7h12v8z', fill: 'surfaceMuted' },
  {
    path: 'M122 48c10 2 17-4 15-10s-11-4-9 1 6 2 5 0M99 30c2-9 10-16 16-13s2 10-3 8',
    isDetail: true,
  },
  { path: 'M12 108h138' },
];

export const SAW_DRAWING: Drawing = [
  { path: `M8 68l98-24v44${'l-3.5 4-3.5-4'.repeat(14)}z`, fill: 'surface' },
  {
    path: 'M104 43c-10 3-12 14-11 23 1 8 5 14 13 14h5c6 0 6 10 15 10 8 0 15-1 25 3 0-4-2-8-6-10 1-12-2-25-8-35 0-5 3-9 8-12-8-2-15 0-22 4-5 3-12 1-19 3zM117 58a5.5 5.5 0 0 1 10.5-3.3l6 19a5.5 5.5 0 0 1-10.5 3.3z',
    fill: 'woodDark',
  },
  {
    path: 'M101.5 55a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M102.5 69a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
    fill: 'surface',
  },
];

export const CAMERA_DRAWING: Drawing = [
  {
    path: 'M34 34h22l8-13h32l8 13h22a8 8 0 0 1 8 8v50a8 8 0 0 1-8 8H34a8 8 0 0 1-8-8V42a8 8 0 0 1 8-8z',
    fill: 'surfaceMuted',
  },
  { path: 'M56 66a24 24 0 1 0 48 0a24 24 0 1 0-48 0M112 44h12v7h-12z', fill: 'surface' },
  {
    path: 'M65 66a15 15 0 1 0 30 0a15 15 0 1 0-30 0M73 66a7 7 0 1 0 14 0a7 7 0 1 0-14 0',
    isDetail: true,
  },
];
