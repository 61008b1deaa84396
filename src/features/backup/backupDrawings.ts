import type { Drawing } from '@/components/LineDrawing';

const CHECK_MARK_DRAWING: Drawing = [
  { path: 'M108 92a16 16 0 1 0 32 0a16 16 0 1 0-32 0', fill: 'successSoft' },
  { path: 'M116 92l6 6 10-12' },
];

export const TOOL_CHEST_DRAWING: Drawing = [
  { path: 'M66 34v-8a4 4 0 0 1 4-4h20a4 4 0 0 1 4 4v8' },
  { path: 'M30 48h100v48H30z', fill: 'surface' },
  { path: 'M27 38a4 4 0 0 1 4-4h98a4 4 0 0 1 4 4v10H27zM27 96h106v7H27z', fill: 'surfaceMuted' },
  {
    path: 'M30 55l9-3v12l-9-3zM30 69l9-3v12l-9-3zM30 83l9-3v12l-9-3zM130 55l-9-3v12l9-3zM130 69l-9-3v12l9-3zM130 83l-9-3v12l9-3z',
    fill: 'woodLight',
    isDetail: true,
  },
  { path: 'M47 70c20-4 40 4 66-1M47 83c24 4 44-4 66 0', isDetail: true },
  { path: 'M75 43h10v13H75z', fill: 'woodLight' },
];

export const PHOTO_DIRECTORY_DRAWING: Drawing = [
  {
    path: 'M28 99V36a4 4 0 0 1 4-4h24l8 9h64a4 4 0 0 1 4 4v54z',
    fill: 'surfaceMuted',
  },
  { path: 'M42 29l48-8 8 48-48 8z', fill: 'surface' },
  { path: 'M70 15l51 7-7 50-51-7z', fill: 'surface' },
  { path: 'M77 33l33 4.5-.7 5-33-4.5z', fill: 'woodLight', isDetail: true },
  { path: 'M82 39l-6 19M103.5 42l.5 17M79 49l24.5 3.5', isDetail: true },
  {
    path: 'M26 60h108a3 3 0 0 1 3 3l-4 36a4 4 0 0 1-4 4H31a4 4 0 0 1-4-4l-4-36a3 3 0 0 1 3-3z',
    fill: 'surfaceMuted',
  },
  { path: 'M64 74h32v14H64z', fill: 'surface', isDetail: true },
];

export const IMPORT_DONE_DRAWING: Drawing = [...TOOL_CHEST_DRAWING, ...CHECK_MARK_DRAWING];
export const TRANSFER_DONE_DRAWING: Drawing = [...PHOTO_DIRECTORY_DRAWING, ...CHECK_MARK_DRAWING];
