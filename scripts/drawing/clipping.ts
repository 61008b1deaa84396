import {
  getCentroid,
  getCrossProduct,
  getDotProduct,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from './vector';

export const TOLERANCE = 1e-6;

/** The half-space of the points p with `normal` · p ≤ `offset`. `normal` has length 1. */
export interface Plane {
  normal: Vector;
  offset: number;
}

/** The convex intersection of half-spaces. */
export type Region = Plane[];

/** The vertices of a flat convex polygon. Two vertices are a line segment. */
export type Polygon = Vector[];

export function flipPlane({ normal, offset }: Plane): Plane {
  return { normal: scaleVector(normal, -1), offset: -offset };
}

/** Positive outside the half-space, and exactly 0 within `TOLERANCE` of its boundary. */
function getDistance(vertex: Vector, { normal, offset }: Plane): number {
  const distance = getDotProduct(normal, vertex) - offset;
  return -TOLERANCE < distance && distance < TOLERANCE ? 0 : distance;
}

export function isOnPlane(polygon: Polygon, plane: Plane): boolean {
  return polygon.every((vertex) => getDistance(vertex, plane) === 0);
}

/** Vertices on the boundary count as outside. */
export function isOutsidePlane(vertices: Vector[], plane: Plane): boolean {
  return vertices.every((vertex) => getDistance(vertex, plane) >= 0);
}

export function getEdges(polygon: Polygon): [Vector, Vector][] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length] ?? vertex]);
}

/** Returns the region that `polygon` sweeps along `direction`, unbounded both ways. */
export function sweepPolygon(polygon: Polygon, direction: Vector): Region {
  const centroid = getCentroid(polygon);
  return getEdges(polygon).map(([start, end]) => {
    const normal = normalizeVector(getCrossProduct(subtractVectors(end, start), direction));
    const plane = { normal, offset: getDotProduct(normal, start) };
    return getDotProduct(normal, centroid) < plane.offset ? plane : flipPlane(plane);
  });
}

/** Sutherland–Hodgman clipping. Returns no vertices if `polygon` is outside or only touches. */
function clipToPlane(polygon: Polygon, plane: Plane): Polygon {
  if (polygon.every((vertex) => getDistance(vertex, plane) <= 0)) return polygon;
  if (isOutsidePlane(polygon, plane)) return [];
  const vertices = getEdges(polygon).flatMap(([start, end]) => {
    const startDistance = getDistance(start, plane);
    const endDistance = getDistance(end, plane);
    const keptVertices = startDistance <= 0 ? [start] : [];
    if (startDistance * endDistance >= 0) return keptVertices;
    const fraction = startDistance / (startDistance - endDistance);
    return [...keptVertices, interpolateVectors(start, end, fraction)];
  });
  // Both edges of a segment cross the plane at the same point.
  return polygon.length === 2 ? vertices.slice(0, 2) : vertices;
}

export function clipToRegion(polygon: Polygon, region: Region): Polygon {
  return region.reduce(clipToPlane, polygon);
}

function subtractRegion(polygon: Polygon, region: Region): Polygon[] {
  if (clipToRegion(polygon, region).length === 0) return [polygon];
  const fragments: Polygon[] = [];
  let remainder = polygon;
  for (const plane of region) {
    if (remainder.every((vertex) => getDistance(vertex, plane) <= 0)) continue;
    fragments.push(clipToPlane(remainder, flipPlane(plane)));
    remainder = clipToPlane(remainder, plane);
  }
  return fragments;
}

/** Returns the convex fragments of `polygon` that lie outside all `regions`. */
export function subtractRegions(polygon: Polygon, regions: Region[]): Polygon[] {
  return regions.reduce(
    (fragments, region) => fragments.flatMap((fragment) => subtractRegion(fragment, region)),
    [polygon],
  );
}
