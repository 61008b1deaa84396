import { blurWithinSurfaces } from './blurWithinSurfaces';
import { createCamera, toDirection, type ViewAngles } from './camera';
import {
  createCells,
  findNearestHit,
  getRoundedNormal,
  getVertices,
  intersectRegion,
  type Hit,
  type Part,
} from './geometry';
import { GAMMA, getMaterialColor, parseColor, type Color } from './materials';
import type { Plane } from '../../drawing/clipping';
import { createBox, type Range, type Solid } from '../../drawing/solid';
import {
  addVectors,
  getDotProduct,
  scaleVector,
  subtractVectors,
  toVector,
  type Vector,
} from '../../drawing/vector';

export interface PhotoScene {
  parts: Part[];
  /** #RRGGBB */
  backdrop: string;
  viewAngles: ViewAngles;
  /** For a close-up: the camera frames this solid instead of `parts`. */
  focus?: Solid;
}

const FLOOR: Plane = { normal: [0, 0, 1], offset: 0 };
const KEY_LIGHT = { intensity: 0.84, relativeAzimuth: -74, elevation: 48, spread: 0.3 };
const AMBIENT_INTENSITY = 0.48;
/** The ambient light that a surface receives from a direction in which it sees other wood. */
const BOUNCE_COLOR: Color = [0.26, 0.18, 0.12];
/** End grain absorbs more finish, so its colour is darker and more saturated. */
const END_GRAIN_EXPONENT = 0.3;
/** The white that a satin finish reflects from upward faces. */
const SHEEN = 0.022;
const SAMPLES_PER_PIXEL = 2;
const TILE_SIZE = 9;

/** Evenly spaced unit vectors. Each tile of pixels uses every one once, and the blur averages them. */
const SAMPLE_DIRECTIONS = Array.from({ length: SAMPLES_PER_PIXEL * TILE_SIZE ** 2 }).map(
  (_, index, { length }): Vector => {
    // A multiplier that is coprime to `length` scatters neighbouring samples over the sphere.
    const spiralIndex = (index * 67) % length;
    const z = (2 * spiralIndex + 1) / length - 1;
    const angle = spiralIndex * Math.PI * (3 - Math.sqrt(5));
    return [Math.sqrt(1 - z * z) * Math.cos(angle), Math.sqrt(1 - z * z) * Math.sin(angle), z];
  },
);

function getPixelSamples(column: number, row: number): Vector[] {
  const startIndex = ((row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE)) * SAMPLES_PER_PIXEL;
  return SAMPLE_DIRECTIONS.slice(startIndex, startIndex + SAMPLES_PER_PIXEL);
}

function getBoundingPlanes(vertices: Vector[]): Plane[] {
  const getRange = (axisIndex: 0 | 1 | 2): Range => {
    const values = vertices.map((vertex) => vertex[axisIndex]);
    return [Math.min(...values), Math.max(...values)];
  };
  return createBox(getRange(0), getRange(1), getRange(2)).flat();
}

function getSurfaceColor({ cell, plane }: Hit, point: Vector): Color {
  const { material, grainAxis } = cell.part;
  const color = getMaterialColor(
    material,
    grainAxis,
    subtractVectors(point, cell.partCenter),
    cell.partIndex,
  );
  const endGrainFraction = material.rings
    ? getDotProduct(plane.normal, toVector(grainAxis, [0, 0], 1)) ** 2
    : 0;
  const sheen = SHEEN * Math.max(0, plane.normal[2]);
  return color.map(
    (value) => value * (0.5 * value) ** (END_GRAIN_EXPONENT * endGrainFraction) + sheen,
  ) as Color;
}

/** Ray-traces `scene` under one soft key light and ambient light. Returns 8-bit RGB rows. */
export function renderPhoto(scene: PhotoScene, width: number, height: number): Uint8ClampedArray {
  const cells = createCells(scene.parts);
  const vertices = getVertices(scene.parts.flatMap((part) => part.solid));
  const boundingPlanes = getBoundingPlanes(vertices);
  const camera = createCamera(scene.focus ? getVertices(scene.focus) : vertices, scene.viewAngles);
  const lightDirection = toDirection([
    scene.viewAngles[0] + KEY_LIGHT.relativeAzimuth,
    KEY_LIGHT.elevation,
  ]);
  const backdropColor = parseColor(scene.backdrop);

  const colors = new Float32Array(3 * width * height);
  const surfaceIds = new Float32Array(width * height);
  const keyIntensities = new Float32Array(width * height);
  const keyVisibility = new Float32Array(width * height);
  const ambientVisibility = new Float32Array(width * height);

  /** Returns the fraction of rays around `axis` that leave `origin` without hitting a part. */
  function measureVisibility(
    origin: Vector,
    axis: Vector,
    spread: number,
    samples: Vector[],
  ): number {
    const unblockedSamples = samples.filter((sample) => {
      const direction = addVectors(axis, scaleVector(sample, spread));
      return (
        !intersectRegion(boundingPlanes, origin, direction) ||
        !cells.some((cell) => intersectRegion(cell.planes, origin, direction))
      );
    });
    return unblockedSamples.length / samples.length;
  }

  function tracePixel(column: number, row: number): void {
    const index = row * width + column;
    const x = (column + 0.5 - width / 2) / height;
    const y = (row + 0.5) / height;
    const direction = camera.getRayDirection(x, y);
    const hit =
      intersectRegion(boundingPlanes, camera.position, direction) &&
      findNearestHit(cells, camera.position, direction);
    const plane = hit?.plane ?? FLOOR;
    const distance = hit?.distance ?? -camera.position[2] / direction[2];
    const point = addVectors(camera.position, scaleVector(direction, distance));
    const normal = hit ? getRoundedNormal(hit, point) : plane.normal;
    const vignette = 1.04 - 0.22 * ((x + 0.25) ** 2 + (y - 0.35) ** 2);
    const origin = addVectors(point, scaleVector(plane.normal, 0.01));
    const samples = getPixelSamples(column, row);

    colors.set(scaleVector(hit ? getSurfaceColor(hit, point) : backdropColor, vignette), 3 * index);
    // Coplanar faces get the same id.
    surfaceIds[index] = plane.offset + getDotProduct(plane.normal, [1009, 5003, 20011]);
    keyIntensities[index] =
      KEY_LIGHT.intensity * Math.max(0, getDotProduct(normal, lightDirection));
    keyVisibility[index] = measureVisibility(origin, lightDirection, KEY_LIGHT.spread, samples);
    ambientVisibility[index] = measureVisibility(origin, plane.normal, 1, samples);
  }

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) tracePixel(column, row);
  }

  const keyFractions = blurWithinSurfaces(keyVisibility, surfaceIds, width);
  const ambientFractions = blurWithinSurfaces(ambientVisibility, surfaceIds, width);
  const channelValues = colors.map((value, channelIndex) => {
    const index = Math.floor(channelIndex / 3);
    const ambientFraction = ambientFractions[index] ?? 0;
    const bounceLight = (1 - ambientFraction) * (BOUNCE_COLOR[channelIndex % 3] ?? 0);
    const keyLight = (keyIntensities[index] ?? 0) * (keyFractions[index] ?? 0);
    const light = keyLight + AMBIENT_INTENSITY * (ambientFraction + bounceLight);
    return 255 * (value * light) ** (1 / GAMMA);
  });
  return new Uint8ClampedArray(channelValues);
}
