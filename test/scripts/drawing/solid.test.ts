import {
  createBox,
  createPrism,
  getVolume,
  intersectSolids,
  rotateSolid,
  subtractSolids,
  translateSolid,
} from '../../../scripts/drawing/solid';

const cube = createBox([0, 10], [0, 10], [0, 10]);

test('getVolume of a box is the product of its sides', () => {
  expect(getVolume(createBox([-2, 0], [5, 8], [1, 5]))).toBeCloseTo(24);
});

test('createPrism accepts a profile in either winding order', () => {
  const profile = [
    [0, 0],
    [4, 0],
    [0, 3],
  ];
  expect(getVolume(createPrism('y', profile, [0, 10]))).toBeCloseTo(60);
  expect(getVolume(createPrism('y', [...profile].reverse(), [0, 10]))).toBeCloseTo(60);
});

test('intersectSolids of overlapping cubes has the shared volume', () => {
  expect(getVolume(intersectSolids(cube, translateSolid(cube, [6, 0, 0])))).toBeCloseTo(400);
});

test('intersectSolids of cubes that share only a face is empty', () => {
  expect(intersectSolids(cube, translateSolid(cube, [10, 0, 0]))).toEqual([]);
});

test('subtractSolids removes only the part of the cutter inside the solid', () => {
  expect(getVolume(subtractSolids(cube, createBox([4, 6], [4, 6], [5, 50])))).toBeCloseTo(980);
});

test('rotateSolid by 90° about z maps +x to +y', () => {
  const rotatedBar = rotateSolid(createBox([0, 10], [0, 1], [0, 1]), 'z', 90);
  expect(getVolume(intersectSolids(rotatedBar, createBox([-1, 0], [0, 10], [0, 1])))).toBeCloseTo(
    10,
  );
});
