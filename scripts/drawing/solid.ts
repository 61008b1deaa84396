import {
  clipToRegion,
  flipPlane,
  getEdges,
  isOnPlane,
  isOutsidePlane,
  type Plane,
  type Polygon,
  type Region,
  sweepPolygon,
  TOLERANCE,
} from './clipping';
import {
  addVectors,
  type Axis,
  createCircle,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  type Point,
  rotateVector,
  scaleVector,
  toVector,
  type Vector,
} from './vector';

/** A union of bounded convex cells. Concatenate solids to join them. */
export type Solid = Region[];
export type Range = [min: number, max: number];

export interface Face {
  plane: Plane;
  polygon: Polygon;
}

const MAX_COORDINATE = 10_000;

/** Extrudes the convex `profile`, whose points hold the coordinates other than `axis`. */
export function createPrism(axis: Axis, profile: Point[], [min, max]: Range): Solid {
  const normal = toVector(axis, [0, 0], 1);
  const base = profile.map((point) => toVector(axis, point, 0));
  return [
    [{ normal, offset: max }, flipPlane({ normal, offset: min }), ...sweepPolygon(base, normal)],
  ];
}

export function createBox([minX, maxX]: Range, [minY, maxY]: Range, zRange: Range): Solid {
  const profile: Point[] = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
  return createPrism('z', profile, zRange);
}

export function createCylinder(axis: Axis, center: Point, radius: number, range: Range): Solid {
  return createPrism(axis, createCircle(center, radius), range);
}

export function translateSolid(solid: Solid, translation: Vector): Solid {
  return solid.map((cell) =>
    cell.map(({ normal, offset }) => ({
      normal,
      offset: offset + getDotProduct(normal, translation),
    })),
  );
}

/** Rotates as `rotateVector` does. */
export function rotateSolid(solid: Solid, axis: Axis, degrees: number): Solid {
  return solid.map((cell) =>
    cell.map(({ normal, offset }) => ({ normal: rotateVector(normal, axis, degrees), offset })),
  );
}

/** Returns a square on `plane` that is larger than any solid. */
function createPlanePolygon({ normal, offset }: Plane): Polygon {
  const reference: Vector = Math.abs(normal[2]) < 0.9 ? [0, 0, 1] : [1, 0, 0];
  const uAxis = normalizeVector(getCrossProduct(normal, reference));
  const vAxis = getCrossProduct(normal, uAxis);
  return createCircle([0, 0], 3 * MAX_COORDINATE, 4).map(([u, v]) =>
    [scaleVector(normal, offset), scaleVector(uAxis, u), scaleVector(vAxis, v)].reduce(addVectors),
  );
}

/** Omits planes that repeat an earlier one or do not touch the cell. */
export function getFaces(cell: Region): Face[] {
  return cell.flatMap((plane, index) => {
    const polygon = clipToRegion(createPlanePolygon(plane), cell);
    const isDuplicate = cell
      .slice(0, index)
      .some((other) => getDotProduct(other.normal, plane.normal) > 0 && isOnPlane(polygon, other));
    return polygon.length === 0 || isDuplicate ? [] : [{ plane, polygon }];
  });
}

export function getVertices(solid: Solid): Vector[] {
  return solid.flatMap(getFaces).flatMap((face) => face.polygon);
}

function getArea({ plane, polygon }: Face): number {
  const crossProducts = getEdges(polygon).map(([start, end]) => getCrossProduct(start, end));
  return Math.abs(getDotProduct(plane.normal, crossProducts.reduce(addVectors))) / 2;
}

/** Counts twice any space where cells of `solid` overlap. */
export function getVolume(solid: Solid): number {
  return solid
    .flatMap(getFaces)
    .reduce((sum, face) => sum + (getArea(face) * face.plane.offset) / 3, 0);
}

function removeEmptyCells(solid: Solid): Solid {
  return solid
    .filter((cell) => getVolume([cell]) > Math.sqrt(TOLERANCE))
    .map((cell) => getFaces(cell).map((face) => face.plane));
}

export function intersectSolids(a: Solid, b: Solid): Solid {
  return a.flatMap((cellA) => {
    const vertices = getVertices([cellA]);
    // A separating plane is much cheaper to find than an empty intersection.
    const candidates = b.filter((cellB) => !cellB.some((plane) => isOutsidePlane(vertices, plane)));
    return removeEmptyCells(candidates.map((cellB) => [...cellA, ...cellB]));
  });
}

function subtractCell(cell: Region, cutter: Region): Solid {
  if (intersectSolids([cell], [cutter]).length === 0) return [cell];
  return removeEmptyCells(
    cutter.map((plane, index) => [...cell, ...cutter.slice(0, index), flipPlane(plane)]),
  );
}

export function subtractSolids(solid: Solid, ...cutters: Solid[]): Solid {
  return cutters
    .flat()
    .reduce((remainder, cutter) => remainder.flatMap((cell) => subtractCell(cell, cutter)), solid);
}
