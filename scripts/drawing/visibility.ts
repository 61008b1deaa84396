import {
  flipPlane,
  getEdges,
  isOnPlane,
  type Polygon,
  type Region,
  subtractRegions,
  sweepPolygon,
  TOLERANCE,
} from './clipping';
import { type Face, getFaces, type Solid } from './solid';
import { getDotProduct, type Vector } from './vector';

const VIEWER_DIRECTION: Vector = [1, 1, 1];
// Faces that meet at less than 12° are facets of one curved surface.
const MIN_SMOOTH_COSINE = Math.cos((12 * Math.PI) / 180);

export interface FrontFace extends Face {
  solidIndex: number;
  /** The space that this face hides from the viewer. */
  hiddenRegion: Region;
}

export function getFrontFaces(solids: Solid[]): FrontFace[] {
  return solids.flatMap((solid, solidIndex) =>
    solid
      .flatMap(getFaces)
      .filter(({ plane }) => getDotProduct(plane.normal, VIEWER_DIRECTION) > TOLERANCE)
      .map((face) => ({
        ...face,
        solidIndex,
        hiddenRegion: [face.plane, ...sweepPolygon(face.polygon, VIEWER_DIRECTION)],
      })),
  );
}

/** Returns the visible fragments of one solid's faces. Of two coplanar faces the later shows. */
export function getVisibleFaces(frontFaces: FrontFace[], solidIndex: number): Face[] {
  return frontFaces.flatMap((face, faceIndex) => {
    if (face.solidIndex !== solidIndex) return [];
    const hiddenRegions = frontFaces
      .filter((other, index) => index > faceIndex || !isOnPlane(face.polygon, other.plane))
      .map((other) => other.hiddenRegion);
    return subtractRegions(face.polygon, hiddenRegions).map((polygon) => ({
      plane: face.plane,
      polygon,
    }));
  });
}

/** Returns the visible segments of the open `polyline`. A segment on a face is visible. */
export function getVisibleSegments(frontFaces: FrontFace[], polyline: Vector[]): Polygon[] {
  return getEdges(polyline)
    .slice(0, -1)
    .flatMap((segment) => {
      const occluders = frontFaces.filter((face) => !isOnPlane(segment, face.plane));
      return subtractRegions(
        segment,
        occluders.map((face) => face.hiddenRegion),
      );
    });
}

/** Returns the edges of one solid's visible `faces`, except those inside a continuous surface. */
export function getOutlineSegments(faces: Face[]): Polygon[] {
  const surfaces = faces.map((face) => ({
    face,
    region: [face.plane, flipPlane(face.plane), ...sweepPolygon(face.polygon, face.plane.normal)],
  }));
  return faces.flatMap((face) => {
    const continuations = surfaces
      .filter((other) => other.face !== face)
      .filter(
        (other) => getDotProduct(other.face.plane.normal, face.plane.normal) > MIN_SMOOTH_COSINE,
      )
      .map((other) => other.region);
    return getEdges(face.polygon).flatMap((edge) => subtractRegions(edge, continuations));
  });
}
