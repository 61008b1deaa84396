import type { Material } from './materials';
import type { Plane, Region } from '../../drawing/clipping';
import { getFaces, type Solid } from '../../drawing/solid';
import {
  addVectors,
  getCentroid,
  getDotProduct,
  normalizeVector,
  scaleVector,
  type Axis,
  type Vector,
} from '../../drawing/vector';

const EDGE_RADIUS_MM = 1.4;

/** One piece of material. Coordinates are millimetres, and the floor is at z = 0. */
export interface Part {
  solid: Solid;
  material: Material;
  grainAxis: Axis;
}

/** One convex region of a part. */
export interface Cell {
  planes: Region;
  part: Part;
  partIndex: number;
  partCenter: Vector;
}

export interface Hit {
  cell: Cell;
  plane: Plane;
  distance: number;
}

export function getVertices(solid: Solid): Vector[] {
  return solid.flatMap(getFaces).flatMap((face) => face.polygon);
}

export function createCells(parts: Part[]): Cell[] {
  return parts.flatMap((part, partIndex) => {
    const partCenter = getCentroid(getVertices(part.solid));
    return part.solid.map((planes) => ({ planes, part, partIndex, partCenter }));
  });
}

/** Returns where the ray enters `planes`. `plane` is undefined if `origin` is already inside. */
export function intersectRegion(
  planes: Region,
  origin: Vector,
  direction: Vector,
): { distance: number; plane?: Plane } | undefined {
  let entryDistance = 0;
  let exitDistance = Infinity;
  let entryPlane: Plane | undefined;
  for (const plane of planes) {
    const slope = getDotProduct(plane.normal, direction);
    const distance = (plane.offset - getDotProduct(plane.normal, origin)) / slope;
    if (slope >= 0) {
      exitDistance = Math.min(exitDistance, distance);
    } else if (distance > entryDistance) {
      entryDistance = distance;
      entryPlane = plane;
    }
    if (entryDistance > exitDistance) return undefined;
  }
  return { distance: entryDistance, plane: entryPlane };
}

export function findNearestHit(cells: Cell[], origin: Vector, direction: Vector): Hit | undefined {
  let nearestHit: Hit | undefined;
  for (const cell of cells) {
    const entry = intersectRegion(cell.planes, origin, direction);
    if (entry?.plane && entry.distance < (nearestHit?.distance ?? Infinity)) {
      nearestHit = { cell, plane: entry.plane, distance: entry.distance };
    }
  }
  return nearestHit;
}

function containsPoint(solid: Solid, point: Vector): boolean {
  return solid.some((planes) =>
    planes.every(({ normal, offset }) => getDotProduct(normal, point) <= offset + 1e-3),
  );
}

/** Bends the normal near a part's outer edges, so that they catch the light as if sanded. */
export function getRoundedNormal({ cell, plane }: Hit, point: Vector): Vector {
  let roundedNormal = plane.normal;
  for (const { normal, offset } of cell.planes) {
    const gap = offset - getDotProduct(normal, point);
    if (normal === plane.normal || gap > EDGE_RADIUS_MM) continue;
    if (containsPoint(cell.part.solid, addVectors(point, scaleVector(normal, gap + 0.05))))
      continue;
    roundedNormal = addVectors(roundedNormal, scaleVector(normal, (1 - gap / EDGE_RADIUS_MM) ** 2));
  }
  return normalizeVector(roundedNormal);
}
