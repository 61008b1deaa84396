import { clipToRegion, getEdges, isOnPlane, type Polygon, sweepPolygon } from './clipping';
import type { Face } from './solid';
import { type Axis, createCircle, type Point, toVector } from './vector';

/** Growth rings: nested cylinders around the pith of the tree that a part was sawn from. */
export interface Grain {
  axis: Axis;
  /** The pith's other two coordinates where `axis` is 0. */
  pith: Point;
  ringSpacing: number;
  /** Drawn translucent, so a dark colour suits every wood. */
  color: string;
}

const RING_COUNT = 40;
const RING_VERTEX_COUNT = 120;
// A pith that is not quite parallel to the faces gives them the arches of flat-sawn timber.
const PITH_SLOPE: Point = [0.03, 0.04];

/** Returns the segments in which the growth rings cross `faces`. */
export function getGrainSegments(faces: Face[], { axis, pith, ringSpacing }: Grain): Polygon[] {
  return Array.from({ length: RING_COUNT }, (_, index) => {
    const radius = ringSpacing * (index + 1 + 0.25 * Math.sin(index * 2.4));
    const circle = createCircle(pith, radius, RING_VERTEX_COUNT).map((point) =>
      toVector(axis, point, 0),
    );
    const ring = sweepPolygon(circle, toVector(axis, PITH_SLOPE, 1));
    return faces
      .flatMap((face) => getEdges(clipToRegion(face.polygon, ring)))
      .filter((edge) => ring.some((plane) => isOnPlane(edge, plane)));
  }).flat();
}
