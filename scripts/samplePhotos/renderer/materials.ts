import {
  interpolateVectors,
  scaleVector,
  toPoint,
  type Axis,
  type Vector,
} from '../../drawing/vector';

/** Linear RGB, each channel from 0 to 1. */
export type Color = Vector;

export interface Material {
  color: Color;
  /** Absent for paper, cloth and other plain surfaces. */
  rings?: { color: Color; spacingMm: number };
}

export const GAMMA = 2.2;

export function parseColor(hexColor: string): Color {
  return [1, 3, 5].map(
    (index) => (parseInt(hexColor.slice(index, index + 2), 16) / 255) ** GAMMA,
  ) as Color;
}

export function createPlainMaterial(hexColor: string): Material {
  return { color: parseColor(hexColor) };
}

function createWood(hexColor: string, ringHexColor: string, spacingMm: number): Material {
  return { color: parseColor(hexColor), rings: { color: parseColor(ringHexColor), spacingMm } };
}

export const WOODS = {
  ash: createWood('#E6CFA6', '#B08C5C', 6),
  beech: createWood('#E0B88C', '#C29266', 3.5),
  cedar: createWood('#D3A374', '#A1683F', 5),
  cherry: createWood('#BD8259', '#995D3B', 3.5),
  maple: createWood('#F0DDB8', '#D6B685', 3.5),
  oak: createWood('#D6AB70', '#A1733F', 5),
  pine: createWood('#EFD3A0', '#C48A4A', 6),
  walnut: createWood('#825D43', '#553925', 3.2),
  paleWalnut: createWood('#987253', '#694831', 4),
};

/** Hashes three integers to a number from 0 to 1. */
function hashIntegers(x: number, y: number, z: number): number {
  const sum = Math.imul(x, 374761393) ^ Math.imul(y, 668265263) ^ Math.imul(z, 1440662683);
  const mixed = Math.imul(sum ^ (sum >>> 13), 1274126177);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from -0.5 to 0.5, with features about one unit across. */
function getNoise(x: number, y: number, z: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const cellZ = Math.floor(z);
  let sum = -0.5;
  for (let corner = 0; corner < 8; corner += 1) {
    const stepX = corner & 1;
    const stepY = (corner >> 1) & 1;
    const stepZ = corner >> 2;
    const weight =
      interpolateSmoothly(1 - stepX, stepX, x - cellX) *
      interpolateSmoothly(1 - stepY, stepY, y - cellY) *
      interpolateSmoothly(1 - stepZ, stepZ, z - cellZ);
    sum += weight * hashIntegers(cellX + stepX, cellY + stepY, cellZ + stepZ);
  }
  return sum;
}

/**
 * Returns the colour at `offset` from the centre of a part. The part is cut from a log whose growth
 * rings run along `grainAxis`; `seed` decides from where in the log.
 */
export function getMaterialColor(
  { color, rings }: Material,
  grainAxis: Axis,
  offset: Vector,
  seed: number,
): Color {
  if (!rings) return color;
  const [u, v] = toPoint(grainAxis, offset);
  const axial = offset['xyz'.indexOf(grainAxis)] ?? 0;
  const pithAngle = seed * 2.4 + 1.2;
  const pithDistance = 55 + 50 * hashIntegers(seed, 1, 2) + 0.05 * axial;
  const radius =
    Math.hypot(u + pithDistance * Math.cos(pithAngle), v + pithDistance * Math.sin(pithAngle)) +
    7 * getNoise(axial / 170 + seed * 7, u / 45, v / 45) +
    0.8 * getNoise(axial / 25, u / 2.5, v / 2.5);
  const ringCount = radius / rings.spacingMm + 1.5 * getNoise(radius / 13, seed, 0);
  const phase = ringCount - Math.floor(ringCount);
  const ringFraction = Math.min((phase / 0.85) ** 2.5, (1 - phase) / 0.15);
  const pores = getNoise(axial / 14, u / 0.7, v / 0.7);
  const streaks = getNoise(axial / 400 + seed * 3, radius / 16, seed);
  const brightness = 1 + 0.22 * pores + 0.3 * streaks;
  return scaleVector(
    interpolateVectors(color, rings.color, 0.12 + 0.75 * ringFraction),
    brightness,
  );
}
