import type { Vector } from './vector';

/** #RRGGBB colours of the faces that point along +z, +y and +x. */
export interface FaceColors {
  top: string;
  left: string;
  right: string;
}

/** Interpolates between two #RRGGBB colours. */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = [1, 3, 5].map((index) => {
    const readChannel = (color: string): number => parseInt(color.slice(index, index + 2), 16);
    const value = readChannel(start) * (1 - fraction) + readChannel(end) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function shadeColor(color: string, fraction: number): string {
  return mixColors(color, '#2A1608', fraction);
}

/** Shades `color` for a light at the upper left. */
export function createFaceColors(color: string): FaceColors {
  return {
    top: mixColors(color, '#FFFAF0', 0.28),
    left: color,
    right: shadeColor(color, 0.22),
  };
}

/** Blends the three colours by the direction of `normal`, which must face the viewer. */
export function getFaceColor({ top, left, right }: FaceColors, normal: Vector): string {
  const [x, y, z] = normal.map((component) => Math.max(component, 0) ** 2) as Vector;
  const sideColor = x === 0 ? left : mixColors(left, right, x / (x + y));
  return mixColors(sideColor, top, z / (x + y + z));
}
