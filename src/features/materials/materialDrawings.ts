import type { Drawing } from '@/components/LineDrawing';

export const TIMBER_STACK_DRAWING: Drawing = [
  { path: 'M30 96h16v12H30zM114 96h16v12h-16z', fill: 'surfaceMuted' },
  { path: 'M34 72h8v6h-8zM118 72h8v6h-8zM34 48h8v6h-8zM106 48h8v6h-8z', fill: 'woodDark' },
  { path: 'M12 78h136v18H12zM24 30h100v18H24z', fill: 'surface' },
  { path: 'M18 54h122v18H18zM44 16h36l12 14H44z', fill: 'surfaceMuted' },
  {
    path: 'M20 85c22-4 38 3 60 0s40-2 60 0M42 91c24-2 46 2 72-1M26 61c18-2 32 2 50-1M30 67c16 0 30-2 46-1M84 63c6-5 18-5 24 0-6 5-18 5-24 0zM114 63h18M32 37c20-3 34 3 52 0s22-1 32 0M48 43c16-2 34 1 52-1M51 23c8-2 16 2 26 0',
    isDetail: true,
  },
  { path: 'M8 108h144' },
];

export const HARDWARE_DRAWING: Drawing = [
  { path: 'M31 34l3-20h4l3 20z', fill: 'surface' },
  { path: 'M27 34h18v9H27z', fill: 'woodDark' },
  {
    path: 'M27 43h18l9 12v48a5 5 0 0 1-5 5H23a5 5 0 0 1-5-5V55zM64 68h46v40H64z',
    fill: 'surfaceMuted',
  },
  { path: 'M18 66h36v28H18zM61 61h52v7H61zM64 78h46v21H64z', fill: 'surface' },
  {
    path: 'M36 72c3 5 6 8 6 11a6 6 0 0 1-12 0c0-3 3-6 6-11zM71 85c10-3 20 3 32 0M71 92c10-3 20 3 32 0',
    isDetail: true,
  },
  { path: 'M127 52h10v42l-5 14-5-14z', fill: 'surface' },
  { path: 'M119 42h11v4h4v-4h11l-8 10h-10z', fill: 'surfaceMuted' },
  { path: 'M124 70l16-5M124 78l16-5M124 86l16-5M124 94l16-5M127 101l11-4M8 108h144' },
];
