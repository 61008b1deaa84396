import type { Point, Vector } from './vector';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Projection {
  projectVertex: (vertex: Vector) => Point;
  /** The part of the frame that the vertices cover. */
  bounds: Rectangle;
}

function projectIsometric([x, y, z]: Vector): Point {
  return [((x - y) * Math.sqrt(3)) / 2, (x + y) / 2 - z];
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getBounds(points: Point[]): Rectangle {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the largest isometric projection that centres `vertices` in `frame`. */
export function fitProjection(vertices: Vector[], frame: Rectangle): Projection {
  const source = getBounds(vertices.map(projectIsometric));
  const scale = Math.min(frame.width / source.width, frame.height / source.height);
  const [width, height] = [source.width * scale, source.height * scale];
  const bounds = {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
  return {
    bounds,
    projectVertex(vertex) {
      const [x, y] = projectIsometric(vertex);
      return [bounds.x + (x - source.x) * scale, bounds.y + (y - source.y) * scale];
    },
  };
}
