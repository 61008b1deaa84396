import { createBox, subtractSolids, type Solid } from '../../drawing/solid';
import type { Joint } from '../diagram';

export function createFingerJoint(): Joint {
  const side = createBox([-15, 0], [-72, 0], [0, 84]);
  const front = createBox([-72, -15], [-15, 0], [0, 84]);
  const fingers = [12, 36, 60].flatMap((z) => createBox([-15, 0], [-15, 0], [z, z + 12]));
  return {
    envelope: [...side, ...front],
    parts: [
      {
        solid: subtractSolids(side, fingers),
        material: 'darkWood',
        grainAxis: 'y',
        labels: [{ text: 'Slot', target: [-6, -6, 36], leader: [78, 56] }],
      },
      {
        solid: [...front, ...fingers],
        material: 'lightWood',
        grainAxis: 'x',
        explosion: [-46, 0, 0],
        guides: [
          [0, 0, 12],
          [0, -15, 72],
        ],
        labels: [{ text: 'Finger', target: [-8, 0, 18], leader: [-44, 42] }],
      },
    ],
  };
}

export function createHousing(): Joint {
  const side = createBox([-21, 0], [0, 84], [-42, 54]);
  const shelf = createBox([-7, 72], [0, 84], [0, 18]);
  return {
    envelope: [...side, ...createBox([0, 72], [0, 84], [0, 18])],
    parts: [
      {
        solid: subtractSolids(side, shelf),
        material: 'darkWood',
        grainAxis: 'z',
        cavities: shelf,
        labels: [
          { text: 'Housing', target: [-7, 16, 5], leader: [78, -30] },
          { text: 'Side', target: [0, 72, -28], leader: [-14, 52] },
        ],
      },
      {
        solid: shelf,
        material: 'lightWood',
        grainAxis: 'x',
        explosion: [64, 0, 0],
        guides: [
          [-7, 84, 0],
          [-7, 84, 18],
          [-7, 0, 18],
        ],
        labels: [{ text: 'Shelf', target: [44, 22, 18], leader: [40, -54] }],
      },
    ],
  };
}

export function createRebate(): Joint {
  const base = createBox([-92, 0], [0, 88], [-22, 0]);
  const side = createBox([-20, 0], [0, 88], [-13, 40]);
  return {
    envelope: [...base, ...createBox([-20, 0], [0, 88], [0, 40])],
    parts: [
      {
        solid: subtractSolids(base, side),
        material: 'darkWood',
        grainAxis: 'x',
        labels: [
          { text: 'Rebate', target: [-9, 62, -13], leader: [36, 32] },
          { text: 'Shoulder', target: [-20, 18, -6], leader: [68, 48] },
        ],
      },
      {
        solid: side,
        material: 'lightWood',
        grainAxis: 'z',
        explosion: [0, 0, 54],
        guides: [
          [0, 0, -13],
          [0, 88, -13],
          [-20, 88, -13],
        ],
        labels: [{ text: 'Mating board', target: [-10, 88, 24], leader: [-68, -50] }],
      },
    ],
  };
}

export function createTongueAndGroove(): Joint {
  const createTongue = (x: number): Solid => createBox([x - 10, x], [0, 90], [7, 14]);
  const createBoard = (minX: number, maxX: number): Solid => [
    ...subtractSolids(createBox([minX, maxX], [0, 90], [0, 21]), createTongue(maxX)),
    ...createTongue(minX),
  ];
  return {
    envelope: createBoard(-52, 52),
    parts: [
      {
        solid: createBoard(-52, 0),
        material: 'darkWood',
        grainAxis: 'y',
        cavities: createTongue(0),
        labels: [{ text: 'Groove', target: [0, 16, 10.5], leader: [58, -48] }],
      },
      {
        solid: createBoard(0, 52),
        material: 'lightWood',
        grainAxis: 'y',
        cavities: createTongue(52),
        explosion: [42, 0, 0],
        guides: [
          [-10, 90, 7],
          [-10, 0, 14],
        ],
        labels: [{ text: 'Tongue', target: [-5, 90, 10.5], leader: [-44, 44] }],
      },
    ],
  };
}
