import type { Timber } from '@/db/schema';

type Vector = [x: number, y: number];

const DEFAULT_SIZES_MM = {
  full: { thickness: 25, width: 200, length: 2000 },
  offcut: { thickness: 25, width: 150, length: 400 },
};
// At true scale a long board would be a line, so sizes are compressed by this power.
const SIZE_EXPONENT = 0.55;

// Paths on a face, as "u,v" points from 0 to 1 along its two edges.
const FACE_OUTLINE = 'M0,0 L1,0 L1,1 L0,1 Z';
const TOP_GRAIN = [
  'M0,0.12 C0.3,0.06 0.6,0.2 1,0.2',
  'M0,0.88 C0.3,0.94 0.7,0.8 1,0.82',
  'M0,0.26 C0.4,0.22 0.7,0.34 0.9,0.5 C0.7,0.68 0.4,0.78 0,0.74',
  'M0,0.4 C0.2,0.36 0.4,0.4 0.54,0.5 C0.4,0.6 0.2,0.64 0,0.6',
].join(' ');
const END_GRAIN = 'M0.12,1 C0.3,0 0.7,0 0.88,1 M0.33,1 C0.42,0.5 0.58,0.5 0.67,1';

interface BoardPaths {
  /** The size of the bounding box, whose origin is 0, 0. */
  width: number;
  height: number;
  top: string;
  side: string;
  end: string;
  grain: string;
}

function projectPath(path: string, origin: Vector, uEdge: Vector, vEdge: Vector): string {
  return path.replace(/([\d.]+),([\d.]+)/g, (_, u: string, v: string) =>
    ([0, 1] as const)
      .map((axis) => (origin[axis] + Number(u) * uEdge[axis] + Number(v) * vEdge[axis]).toFixed(2))
      .join(','),
  );
}

/** Returns SVG paths of `timber` seen from above its nearest corner. */
export function getBoardPaths(timber: Timber): BoardPaths {
  const defaults = DEFAULT_SIZES_MM[timber.kind];
  const thickness = (timber.thicknessMm ?? defaults.thickness) ** SIZE_EXPONENT;
  const width = (timber.widthMm ?? defaults.width) ** SIZE_EXPONENT;
  const length = (timber.lengthMm ?? defaults.length) ** SIZE_EXPONENT;

  const lengthEdge: Vector = [0.87 * length, -0.5 * length];
  const widthEdge: Vector = [-0.87 * width, -0.5 * width];
  const thicknessEdge: Vector = [0, -thickness];
  const topCorner: Vector = [-widthEdge[0], -lengthEdge[1] - widthEdge[1]];
  const bottomCorner: Vector = [topCorner[0], topCorner[1] + thickness];

  const projectTop = (path: string): string => projectPath(path, topCorner, lengthEdge, widthEdge);
  const projectEnd = (path: string): string =>
    projectPath(path, bottomCorner, widthEdge, thicknessEdge);
  return {
    width: topCorner[0] + lengthEdge[0],
    height: bottomCorner[1],
    top: projectTop(FACE_OUTLINE),
    side: projectPath(FACE_OUTLINE, bottomCorner, lengthEdge, thicknessEdge),
    end: projectEnd(FACE_OUTLINE),
    grain: projectTop(TOP_GRAIN) + projectEnd(END_GRAIN),
  };
}
