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
  {
    path: 'M10 42h104v36l-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5-4 5-4-5z',
    fill: 'surface',
  },
  { path: 'M8 35h104v9H8z', fill: 'surfaceMuted' },
  {
    path: 'M102 32h16c6 0 9 5 15 5 5 0 8-3 13-5 1 4-1 8-4 11 7 10 9 24 6 34l5 8c-6 3-14 3-21 0-7-4-12-11-20-13-6-1-10-5-10-11zM127 48c-6 1-6 8-4 15s7 12 12 10 4-8 2-14-5-12-10-11z',
    fill: 'surfaceMuted',
  },
  { path: 'M111 43h.1M111 58h.1M24 98h70', isDetail: true },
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
