import {
  createBox,
  createPrism,
  rotateSolid,
  translateSolid,
  type Range,
  type Solid,
} from '../../drawing/solid';
import type { Axis, Vector } from '../../drawing/vector';
import type { Part } from '../renderer/geometry';
import { createPlainMaterial, type Material } from '../renderer/materials';

export const PAPER = createPlainMaterial('#F2EDE0');
const BOOK_CLOTH_COLORS = [
  '#35505F',
  '#D9D0BC',
  '#8E4B3A',
  '#66765C',
  '#C59B52',
  '#41403E',
  '#9DAAB0',
];

export function centerRange(size: number): Range {
  return [-size / 2, size / 2];
}

export function createPart(material: Material, grainAxis: Axis, solid: Solid): Part {
  return { material, grainAxis, solid };
}

/** A box whose grain runs along its longest side. */
export function createBoard(material: Material, x: Range, y: Range, z: Range): Part {
  const sizes = { x: x[1] - x[0], y: y[1] - y[0], z: z[1] - z[0] };
  const longestAxis = (['x', 'y', 'z'] as const).reduce((longest, axis) =>
    sizes[axis] > sizes[longest] ? axis : longest,
  );
  return createPart(material, longestAxis, createBox(x, y, z));
}

export function translatePart(part: Part, translation: Vector): Part {
  return { ...part, solid: translateSolid(part.solid, translation) };
}

/** The grain follows to the nearest axis. */
export function rotatePart(part: Part, axis: Axis, degrees: number): Part {
  const isAxisSwapped = part.grainAxis !== axis && Math.round(degrees / 90) % 2 !== 0;
  const thirdAxis = 'xyz'.replace(axis, '').replace(part.grainAxis, '') as Axis;
  return createPart(
    part.material,
    isAxisSwapped ? thirdAxis : part.grainAxis,
    rotateSolid(part.solid, axis, degrees),
  );
}

/** Returns `parts` and a copy of each, rotated by 180° about the z axis. */
export function addOppositeParts(...parts: Part[]): Part[] {
  return parts.flatMap((part) => [part, rotatePart(part, 'z', 180)]);
}

/** Four boards with mitred corners, around the z axis. */
export function createMitredFrame(
  material: Material,
  [length, width]: [number, number],
  thickness: number,
  z: Range,
): Part[] {
  const createSide = (x: number, y: number): Part =>
    createPart(
      material,
      'x',
      createPrism(
        'z',
        [
          [-x, y],
          [x, y],
          [x - thickness, y - thickness],
          [thickness - x, y - thickness],
        ],
        z,
      ),
    );
  return addOppositeParts(
    createSide(length / 2, width / 2),
    rotatePart(createSide(width / 2, length / 2), 'z', 90),
  );
}

/** Upright books that fill `x`, with their spines towards +y. `seed` varies colours and heights. */
export function createBooks([minX, maxX]: Range, baseZ: number, seed: number): Part[] {
  const bookCount = Math.round((maxX - minX) / 32);
  const thickness = (maxX - minX) / bookCount;
  return Array.from({ length: bookCount }, (_, index) => {
    const cloth = createPlainMaterial(
      BOOK_CLOTH_COLORS[(seed + index) % BOOK_CLOTH_COLORS.length] ?? '',
    );
    const x = minX + index * thickness;
    const topZ = baseZ + 200 + 18 * Math.sin(2.1 * (seed + index));
    return [
      createPart(cloth, 'z', [
        ...createBox([x, x + 2.5], [-70, 67], [baseZ, topZ]),
        ...createBox([x + thickness - 3.5, x + thickness - 1], [-70, 67], [baseZ, topZ]),
        ...createBox([x, x + thickness - 1], [67, 70], [baseZ, topZ]),
      ]),
      createBoard(PAPER, [x + 2.5, x + thickness - 3.5], [-66, 67], [baseZ, topZ - 3]),
    ];
  }).flat();
}
