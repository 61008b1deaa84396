import { createBox } from '../drawing/solid';
import {
  bench,
  bookcase,
  sideTable,
  stepStool,
  stool,
  stoolFrame,
  stoolParts,
} from './models/furniture';
import {
  bookends,
  boxSides,
  chessboard,
  choppingBoard,
  closedBox,
  coasters,
  openBox,
  pictureFrame,
} from './models/smallPieces';
import {
  createBoardStack,
  openTrayJoint,
  tray,
  trayFrame,
  trayParts,
  traySideBlanks,
  traySides,
  trayWithoutBackSide,
} from './models/tray';
import { mallet, planter, toolTote } from './models/workshopPieces';
import type { PhotoScene } from './renderer/renderPhoto';

const STONE = '#D8D5CB';
const MIST = '#B9C8CD';
const LINEN = '#E2D6BF';
const SAGE = '#93A18E';
const SLATE = '#66777F';
const CLAY = '#C4A898';

/** Keyed by the file names that the records in dev/sample use. */
export const photoScenes: Record<string, PhotoScene> = {
  'walnut-tray': { parts: tray, backdrop: STONE, viewAngles: [34, 36] },
  'walnut-tray-corner': {
    parts: tray,
    backdrop: LINEN,
    viewAngles: [38, 24],
    focus: createBox([160, 225], [90, 150], [0, 45]),
  },
  'walnut-tray-above': { parts: tray, backdrop: SAGE, viewAngles: [8, 74] },
  'walnut-tray-end': { parts: tray, backdrop: MIST, viewAngles: [66, 24] },
  'walnut-tray-parts': { parts: trayParts, backdrop: STONE, viewAngles: [16, 58] },
  'walnut-boards': { parts: createBoardStack(2, 520), backdrop: LINEN, viewAngles: [42, 30] },
  'walnut-tray-sides': { parts: traySideBlanks, backdrop: SAGE, viewAngles: [36, 44] },
  'walnut-tray-tails': {
    parts: traySides,
    backdrop: MIST,
    viewAngles: [58, 48],
    focus: createBox([130, 225], [0, 110], [0, 12]),
  },
  'walnut-tray-joint': {
    parts: openTrayJoint,
    backdrop: STONE,
    viewAngles: [56, 26],
    focus: createBox([170, 225], [105, 184], [0, 45]),
  },
  'walnut-tray-base': { parts: trayWithoutBackSide, backdrop: LINEN, viewAngles: [208, 40] },
  'walnut-tray-frame': { parts: trayFrame, backdrop: MIST, viewAngles: [40, 40] },
  'oak-stool': { parts: stool, backdrop: MIST, viewAngles: [32, 22] },
  'oak-stool-parts': { parts: stoolParts, backdrop: SLATE, viewAngles: [62, 40] },
  'oak-stool-frame': { parts: stoolFrame, backdrop: SAGE, viewAngles: [28, 28] },
  'cherry-box': { parts: closedBox, backdrop: LINEN, viewAngles: [36, 24] },
  'cherry-box-open': { parts: openBox, backdrop: STONE, viewAngles: [62, 40] },
  'cherry-box-keys': {
    parts: boxSides,
    backdrop: MIST,
    viewAngles: [42, 26],
    focus: createBox([60, 120], [15, 75], [0, 96]),
  },
  'ash-frame': { parts: pictureFrame, backdrop: SAGE, viewAngles: [24, 18] },
  'chopping-board': { parts: choppingBoard, backdrop: SLATE, viewAngles: [30, 40] },
  'maple-coasters': { parts: coasters, backdrop: CLAY, viewAngles: [14, 34] },
  'cherry-table': { parts: sideTable, backdrop: STONE, viewAngles: [30, 18] },
  'walnut-bookends': { parts: bookends, backdrop: LINEN, viewAngles: [26, 18] },
  chessboard: { parts: chessboard, backdrop: MIST, viewAngles: [26, 42] },
  'ash-bench': { parts: bench, backdrop: SLATE, viewAngles: [34, 20] },
  'cedar-planter': { parts: planter, backdrop: SAGE, viewAngles: [34, 24] },
  'maple-step-stool': { parts: stepStool, backdrop: CLAY, viewAngles: [44, 22] },
  'oak-bookcase': { parts: bookcase, backdrop: STONE, viewAngles: [24, 16] },
  'pine-tote': { parts: toolTote, backdrop: SLATE, viewAngles: [36, 26] },
  'beech-mallet': { parts: mallet, backdrop: SAGE, viewAngles: [-32, 42] },
  'stickered-boards': { parts: createBoardStack(5, 1050), backdrop: STONE, viewAngles: [50, 20] },
};
