import { getBounds } from '../../drawing/projection';
import {
  addVectors,
  getCentroid,
  getDotProduct,
  normalizeVector,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../drawing/vector';

const DISTANCE_TO_RADIUS_RATIO = 6;
// In image heights. This area survives a square crop, and a wide crop with a title along its bottom.
const SUBJECT_AREA = { width: 0.88, height: 0.66, centerY: 0.465 };

/** In degrees. Azimuth 0 is in front of the subject, on the +y axis; 90 is on the +x axis. */
export type ViewAngles = [azimuth: number, elevation: number];

export interface Camera {
  position: Vector;
  /** `x` runs from the image's centre and `y` from its top, both in image heights. */
  getRayDirection: (x: number, y: number) => Vector;
}

export function toDirection([azimuth, elevation]: ViewAngles): Vector {
  return rotateVector(rotateVector([0, 1, 0], 'x', elevation), 'z', -azimuth);
}

/** Returns a perspective camera that fits `vertices` into the subject area. */
export function createCamera(vertices: Vector[], [azimuth, elevation]: ViewAngles): Camera {
  const center = getCentroid(vertices);
  const radius = Math.max(
    ...vertices.map((vertex) => Math.hypot(...subtractVectors(vertex, center))),
  );
  const forward = scaleVector(toDirection([azimuth, elevation]), -1);
  const right = toDirection([azimuth + 90, 0]);
  const down = toDirection([azimuth, elevation - 90]);
  const position = addVectors(center, scaleVector(forward, -DISTANCE_TO_RADIUS_RATIO * radius));

  function projectVertex(vertex: Vector): Point {
    const offset = subtractVectors(vertex, position);
    const depth = getDotProduct(offset, forward);
    return [getDotProduct(offset, right) / depth, getDotProduct(offset, down) / depth];
  }

  const bounds = getBounds(vertices.map(projectVertex));
  const scale = Math.max(bounds.width / SUBJECT_AREA.width, bounds.height / SUBJECT_AREA.height);
  return {
    position,
    getRayDirection(x, y) {
      const horizontal = scaleVector(right, bounds.x + bounds.width / 2 + x * scale);
      const vertical = scaleVector(
        down,
        bounds.y + bounds.height / 2 + (y - SUBJECT_AREA.centerY) * scale,
      );
      return normalizeVector(addVectors(forward, addVectors(horizontal, vertical)));
    },
  };
}
