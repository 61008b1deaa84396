import { addOppositeParts, centerRange, createBoard, createMitredFrame, createPart } from './parts';
import { createCylinder, createPrism } from '../../drawing/solid';
import { createPlainMaterial, WOODS } from '../renderer/materials';

const { ash, beech, cedar, pine } = WOODS;

export const planter = [
  ...addOppositeParts(
    createBoard(cedar, [205, 250], [135, 180], [0, 360]),
    createBoard(cedar, [205, 250], [-180, -135], [0, 360]),
    ...[36, 118, 200, 282].flatMap((z) => [
      createBoard(cedar, centerRange(410), [152, 170], [z, z + 76]),
      createBoard(cedar, [222, 240], centerRange(270), [z, z + 76]),
    ]),
  ),
  ...createMitredFrame(cedar, [520, 380], 60, [360, 380]),
  createBoard(createPlainMaterial('#3B2F27'), centerRange(440), centerRange(300), [40, 300]),
];

export const toolTote = [
  ...addOppositeParts(
    createPart(
      pine,
      'z',
      createPrism(
        'x',
        [
          [-96, 0],
          [96, 0],
          [96, 112],
          [28, 260],
          [-28, 260],
          [-96, 112],
        ],
        [212, 230],
      ),
    ),
    createBoard(pine, centerRange(460), [96, 110], [0, 110]),
    ...[-221, 221].flatMap((x) =>
      [22, 55, 88].map((z) =>
        createPart(
          createPlainMaterial('#4A4540'),
          'y',
          createCylinder('y', [x, z], 2.5, [109, 110.5]),
        ),
      ),
    ),
  ),
  createBoard(pine, centerRange(424), centerRange(192), [0, 14]),
  createPart(beech, 'x', createCylinder('x', [0, 226], 13, centerRange(472))),
];

export const mallet = [
  createPart(
    beech,
    'y',
    createPrism(
      'z',
      [
        [0, -60],
        [78, -66],
        [86, -25],
        [86, 25],
        [78, 66],
        [0, 60],
      ],
      [0, 62],
    ),
  ),
  createPart(
    ash,
    'x',
    createPrism(
      'z',
      [
        [-236, -14],
        [104, -20],
        [104, 20],
        [-236, 14],
      ],
      [20, 42],
    ),
  ),
];
