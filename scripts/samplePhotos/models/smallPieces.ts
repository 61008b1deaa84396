import {
  addOppositeParts,
  centerRange,
  createBoard,
  createBooks,
  createMitredFrame,
  createPart,
  PAPER,
  rotatePart,
  translatePart,
} from './parts';
import { createBox, createCylinder, createPrism } from '../../drawing/solid';
import { createCircle } from '../../drawing/vector';
import { createPlainMaterial, WOODS } from '../renderer/materials';

const { ash, cherry, maple, walnut } = WOODS;

const mitreKeys = [18, 46, 74].flatMap((z) =>
  [-1, 1].map((sign) =>
    createPart(
      walnut,
      'x',
      createPrism(
        'z',
        [
          [120.2, sign * 75.2],
          [100, sign * 75.2],
          [120.2, sign * 55],
        ],
        [z, z + 4],
      ),
    ),
  ),
);
const boxLid = [
  createBoard(cherry, centerRange(248), centerRange(158), [0, 12]),
  createBoard(walnut, centerRange(70), centerRange(12), [12, 24]),
];

export const boxSides = [
  ...createMitredFrame(cherry, [240, 150], 12, [0, 96]),
  ...addOppositeParts(...mitreKeys),
];
export const closedBox = [...boxSides, ...boxLid.map((part) => translatePart(part, [0, 0, 97]))];
export const openBox = [
  ...boxSides,
  createBoard(createPlainMaterial('#4C6652'), centerRange(216), centerRange(126), [0, 30]),
  ...boxLid.map((part) => translatePart(rotatePart(part, 'z', -6), [70, 195, 0])),
];

const landscapePrint = [
  createBoard(PAPER, centerRange(310), centerRange(240), [2, 12]),
  createBoard(createPlainMaterial('#D5DDD9'), centerRange(220), centerRange(150), [12, 12.1]),
  createPart(createPlainMaterial('#D9A05B'), 'x', createCylinder('z', [52, -34], 18, [12, 12.2])),
  createPart(
    createPlainMaterial('#7F9A94'),
    'x',
    createPrism(
      'z',
      [
        [-110, 75],
        [-110, 15],
        [-42, -34],
        [90, 75],
      ],
      [12, 12.3],
    ),
  ),
  createPart(
    createPlainMaterial('#35505F'),
    'x',
    createPrism(
      'z',
      [
        [-70, 75],
        [50, 8],
        [110, 36],
        [110, 75],
      ],
      [12, 12.4],
    ),
  ),
];

export const pictureFrame = [
  ...createMitredFrame(ash, [360, 290], 30, [0, 22]),
  ...landscapePrint,
].map((part) => translatePart(rotatePart(part, 'x', -76), [0, 0, 141]));

const chessSquares = Array.from({ length: 64 }, (_, index) => {
  const column = index % 8;
  const row = Math.floor(index / 8);
  const square = createBoard((column + row) % 2 === 0 ? maple : walnut, [0, 47], [0, 47], [0, 24]);
  return translatePart(square, [(column - 4) * 47, (row - 4) * 47, 0]);
});

export const chessboard = [...chessSquares, ...createMitredFrame(cherry, [440, 440], 32, [0, 22])];

/** Rows of end-grain blocks, with every other row shifted by half a block. */
export const choppingBoard = [walnut, maple, cherry, maple, cherry, maple, walnut].flatMap(
  (wood, row) => {
    const edges = row % 2 === 0 ? [-200, -120, -40, 40, 120] : [-200, -160, -80, 0, 80, 160];
    return edges.map((x, index) =>
      createPart(
        wood,
        'z',
        createBox([x, edges[index + 1] ?? 200], [row * 40, row * 40 + 40], [0, 40]),
      ),
    );
  },
);

const coaster = [
  createPart(maple, 'x', createPrism('z', createCircle([0, 0], 55, 6), [0, 10])),
  createBoard(walnut, [10, 16], centerRange(95.4), [0, 10.1]),
];

export const coasters = [
  ...[0, 9, -6, 14, 3].flatMap((degrees, index) =>
    coaster.map((part) => translatePart(rotatePart(part, 'z', degrees), [0, 0, index * 10.2])),
  ),
  ...coaster.map((part) => translatePart(rotatePart(part, 'z', -20), [104, 52, 0])),
];

export const bookends = [
  ...addOppositeParts(
    createBoard(walnut, [80, 98], centerRange(120), [0, 170]),
    createPart(walnut, 'x', createBox([98, 200], centerRange(120), [0, 18])),
    createPart(
      maple,
      'x',
      createPrism(
        'y',
        [
          [98, 18],
          [178, 18],
          [98, 128],
        ],
        centerRange(18),
      ),
    ),
  ),
  ...createBooks([-80, 80], 0, 0),
];
