import {
  addOppositeParts,
  centerRange,
  createBoard,
  createBooks,
  createPart,
  rotatePart,
  translatePart,
} from './parts';
import {
  createBox,
  createCylinder,
  createPrism,
  intersectSolids,
  subtractSolids,
} from '../../drawing/solid';
import type { Point } from '../../drawing/vector';
import { WOODS } from '../renderer/materials';

const { ash, cherry, maple, oak, walnut } = WOODS;

const splayedLegProfile: Point[] = [
  [134, 0],
  [170, 0],
  [138, 450],
  [100, 450],
];
const stoolSide = [
  createPart(
    oak,
    'z',
    intersectSolids(
      createPrism('y', splayedLegProfile, [0, 200]),
      createPrism('x', splayedLegProfile, [0, 200]),
    ),
  ),
  createBoard(oak, centerRange(230), [112, 132], [392, 450]),
  createBoard(oak, centerRange(280), [131, 151], [130, 164]),
];

export const stoolFrame = addOppositeParts(
  ...stoolSide,
  ...stoolSide.map((part) => rotatePart(part, 'z', 90)),
);
export const stool = [
  ...stoolFrame,
  ...addOppositeParts(createBoard(oak, centerRange(330), [0, 165], [450, 480])),
];
export const stoolParts = [0, 1, 2, 3].flatMap((index) => [
  createBoard(oak, [0, 455], [index * 84, index * 84 + 38], [0, 38]),
  translatePart(createBoard(oak, [0, 230], [0, 58], [0, 20]), [
    190 + 9 * (index % 2),
    380 + 3 * index,
    index * 20,
  ]),
]);

function createTaperedLegProfile(outerEdge: number): Point[] {
  const sign = Math.sign(outerEdge);
  return [
    [outerEdge - sign * 20, 0],
    [outerEdge, 0],
    [outerEdge, 560],
    [outerEdge - sign * 36, 560],
    [outerEdge - sign * 36, 440],
  ];
}

export const sideTable = [
  ...addOppositeParts(
    ...[-170, 170].map((y) =>
      createPart(
        cherry,
        'z',
        intersectSolids(
          createPrism('y', createTaperedLegProfile(200), centerRange(500)),
          createPrism('x', createTaperedLegProfile(y), centerRange(500)),
        ),
      ),
    ),
    createBoard(cherry, centerRange(328), [146, 164], [455, 560]),
    createBoard(cherry, [176, 195], centerRange(268), [455, 560]),
    createBoard(cherry, centerRange(460), [0, 200], [560, 580]),
  ),
  createBoard(cherry, centerRange(290), [164, 170], [470, 545]),
  createPart(walnut, 'y', createCylinder('y', [0, 503], 12, [170, 190])),
];

export const bench = [
  ...addOppositeParts(
    createBoard(ash, centerRange(950), [0, 170], [416, 450]),
    createBoard(ash, [380, 424], [108, 152], [0, 416]),
    createBoard(ash, [380, 424], [-152, -108], [0, 416]),
    createBoard(ash, centerRange(760), [122, 144], [356, 416]),
    createBoard(ash, [391, 413], centerRange(216), [356, 416]),
    createBoard(ash, [388, 416], centerRange(216), [90, 130]),
  ),
  ...[-100, -47, 6, 59].map((y) => createBoard(ash, centerRange(832), [y, y + 41], [130, 146])),
];

const stepStoolEnd = subtractSolids(
  createPrism(
    'x',
    [
      [-120, 0],
      [120, 0],
      [95, 208],
      [-95, 208],
    ],
    [140, 162],
  ),
  createPrism(
    'x',
    [
      [-58, -1],
      [58, -1],
      [0, 78],
    ],
    [130, 170],
  ),
);

export const stepStool = [
  createBoard(maple, centerRange(400), centerRange(220), [208, 230]),
  createBoard(walnut, centerRange(364), centerRange(20), [118, 160]),
  ...addOppositeParts(
    createPart(maple, 'z', stepStoolEnd),
    ...[-70, 30].map((y) =>
      createPart(walnut, 'z', createBox([140, 162], [y, y + 40], [210, 230.5])),
    ),
  ),
];

export const bookcase = [
  ...addOppositeParts(createBoard(oak, [366, 388], centerRange(264), [0, 878])),
  createBoard(oak, centerRange(800), centerRange(284), [878, 900]),
  createBoard(oak, centerRange(732), [100, 118], [0, 60]),
  ...[60, 335, 608].map((z) => createBoard(oak, centerRange(732), [-120, 128], [z, z + 22])),
  ...[-366, -183, 0, 183].map((x) => createBoard(oak, [x, x + 183], [-130, -120], [60, 878])),
  ...[
    ...createBooks([-364, -130], 630, 0),
    ...createBooks([90, 364], 357, 3),
    ...createBooks([-364, -60], 82, 5),
  ].map((part) => translatePart(part, [0, 42, 0])),
];
