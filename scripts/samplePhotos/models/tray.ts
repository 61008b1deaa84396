import {
  addOppositeParts,
  centerRange,
  createBoard,
  createPart,
  rotatePart,
  translatePart,
} from './parts';
import { createBox, createPrism, subtractSolids } from '../../drawing/solid';
import type { Part } from '../renderer/geometry';
import { WOODS } from '../renderer/materials';

const { paleWalnut, pine, walnut } = WOODS;

const tails = [-1, 1].flatMap((sign) =>
  [13, 32].flatMap((z) =>
    createPrism(
      'y',
      [
        [sign * 213, z - 5.5],
        [sign * 225, z - 7],
        [sign * 225, z + 7],
        [sign * 213, z + 5.5],
      ],
      [138, 150],
    ),
  ),
);
const groove = createBox(centerRange(420), [137, 143], [6, 12]);
const longSide = createPart(walnut, 'x', [
  ...subtractSolids(createBox(centerRange(426), [138, 150], [0, 45]), groove),
  ...tails,
]);
const longSides = addOppositeParts(longSide);
const shortSide = createPart(
  walnut,
  'y',
  subtractSolids(
    createBox([213, 225], centerRange(300), [0, 45]),
    ...longSides.map((side) => side.solid),
  ),
);
const base = createBoard(paleWalnut, centerRange(426), centerRange(276), [6, 12]);

// The sides lying on the floor along x, inside face up, from y = 0 to 45.
const flatLongSide = translatePart(rotatePart(longSide, 'x', -90), [0, 0, 150]);
const flatShortSide = translatePart(
  rotatePart(rotatePart(shortSide, 'z', 90), 'x', -90),
  [0, 0, 225],
);

export const trayFrame = [...longSides, ...addOppositeParts(shortSide)];
export const tray = [...trayFrame, base];
export const openTrayJoint = [translatePart(longSide, [0, 34, 0]), shortSide];
export const trayWithoutBackSide = [
  longSide,
  ...addOppositeParts(shortSide),
  base,
  translatePart(flatLongSide, [10, -240, 0]),
];
export const traySides = [flatLongSide, flatLongSide, flatShortSide, flatShortSide].map(
  (side, index) => translatePart(side, [0, index * 62, 0]),
);
export const trayParts = [...traySides, translatePart(base, [0, -160, -6])];
export const traySideBlanks = [450, 450, 300, 300].map((length, index) =>
  createBoard(walnut, [0, length], [index * 58, index * 58 + 45], [0, 12]),
);

/** A stack of boards with drying sticks under each. */
export function createBoardStack(layerCount: number, length: number): Part[] {
  return Array.from({ length: layerCount }, (_, index) => {
    const z = index * 45;
    const sticks = [-0.38, 0, 0.38].map((fraction) =>
      translatePart(createBoard(pine, centerRange(20), centerRange(230), [0, 18]), [
        fraction * length,
        0,
        z,
      ]),
    );
    const board = createBoard(walnut, centerRange(length), centerRange(180), [18, 45]);
    return [
      ...sticks,
      translatePart(board, [14 * Math.sin(index * 2), 5 * Math.cos(index * 3), z]),
    ];
  }).flat();
}
