import { createBox, translateSolid } from '../../../scripts/drawing/solid';
import { subtractVectors } from '../../../scripts/drawing/vector';
import {
  getFrontFaces,
  getOutlineSegments,
  getVisibleFaces,
  getVisibleSegments,
} from '../../../scripts/drawing/visibility';

const cube = createBox([0, 10], [0, 10], [0, 10]);

function countVisibleFaces(solids) {
  return solids.map((_, index) => getVisibleFaces(getFrontFaces(solids), index).length);
}

function sumLengths(segments) {
  return segments.reduce(
    (sum, [start, end]) => sum + Math.hypot(...subtractVectors(end, start)),
    0,
  );
}

test('a cube hides an equal cube directly behind it, in either order', () => {
  const nearCube = translateSolid(cube, [20, 20, 20]);
  expect(countVisibleFaces([cube, nearCube])).toEqual([0, 3]);
  expect(countVisibleFaces([nearCube, cube])).toEqual([3, 0]);
});

test('of two coincident cubes only the later is visible', () => {
  expect(countVisibleFaces([cube, cube])).toEqual([0, 3]);
});

test('the outline of two joined cells omits the edges between them', () => {
  const frontFaces = getFrontFaces([[...cube, ...translateSolid(cube, [10, 0, 0])]]);
  const facePerimeters = 60 + 60 + 40;
  expect(sumLengths(getOutlineSegments(getVisibleFaces(frontFaces, 0)))).toBeCloseTo(
    facePerimeters,
  );
});

test('a line that starts inside a cube is visible only outside it', () => {
  const line = [
    [5, 5, 5],
    [30, 5, 5],
  ];
  expect(sumLengths(getVisibleSegments(getFrontFaces([cube]), line))).toBeCloseTo(20);
});

test('a line on a front face is visible', () => {
  const line = [
    [2, 5, 10],
    [8, 5, 10],
  ];
  expect(sumLengths(getVisibleSegments(getFrontFaces([cube]), line))).toBeCloseTo(6);
});
