/** In the isometric view, x runs to the lower right, y to the lower left and z up. */
export type Vector = [x: number, y: number, z: number];
export type Point = [number, number];
export type Axis = 'x' | 'y' | 'z';

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function scaleVector([x, y, z]: Vector, factor: number): Vector {
  return [x * factor, y * factor, z * factor];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return addVectors(a, scaleVector(b, -1));
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

export function getCentroid(vertices: Vector[]): Vector {
  return scaleVector(vertices.reduce(addVectors), 1 / vertices.length);
}

/** `point` holds the two coordinates other than `axis`, in x, y, z order. */
export function toVector(axis: Axis, [u, v]: Point, position: number): Vector {
  const vectors: Record<Axis, Vector> = {
    x: [position, u, v],
    y: [u, position, v],
    z: [u, v, position],
  };
  return vectors[axis];
}

/** Drops the `axis` coordinate; the inverse of `toVector`. */
export function toPoint(axis: Axis, [x, y, z]: Vector): Point {
  const points: Record<Axis, Point> = { x: [y, z], y: [x, z], z: [x, y] };
  return points[axis];
}

/** Rotates about `axis` through the origin. Positive `degrees` turn x to y, y to z or z to x. */
export function rotateVector(vector: Vector, axis: Axis, degrees: number): Vector {
  const radians = (degrees * Math.PI) / 180;
  const direction = toVector(axis, [0, 0], 1);
  const axial = scaleVector(direction, getDotProduct(direction, vector));
  const radial = scaleVector(subtractVectors(vector, axial), Math.cos(radians));
  const tangential = scaleVector(getCrossProduct(direction, vector), Math.sin(radians));
  return [axial, radial, tangential].reduce(addVectors);
}

export function createCircle([u, v]: Point, radius: number, vertexCount = 32): Point[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const radians = (2 * Math.PI * index) / vertexCount;
    return [u + radius * Math.cos(radians), v + radius * Math.sin(radians)];
  });
}
