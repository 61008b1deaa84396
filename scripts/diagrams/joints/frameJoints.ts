import { createBox, subtractSolids } from '../../drawing/solid';
import type { Joint } from '../diagram';

export function createMortiseAndTenon(): Joint {
  const leg = createBox([-44, 0], [0, 44], [-45, 82]);
  const rail = createBox([0, 80], [6, 38], [0, 62]);
  const tenon = createBox([-32, 0], [16.5, 27.5], [8, 54]);
  return {
    envelope: [...leg, ...rail],
    parts: [
      {
        solid: subtractSolids(leg, tenon),
        material: 'darkWood',
        grainAxis: 'z',
        cavities: tenon,
        labels: [{ text: 'Mortise', target: [0, 22, 38], leader: [58, -72] }],
      },
      {
        solid: [...rail, ...tenon],
        material: 'lightWood',
        grainAxis: 'x',
        explosion: [78, 0, 0],
        guides: [
          [-32, 16.5, 54],
          [-32, 27.5, 8],
        ],
        labels: [
          { text: 'Tenon', target: [-20, 22, 54], leader: [48, -52] },
          { text: 'Cheek', target: [-22, 27.5, 26], leader: [-52, 78] },
          { text: 'Shoulder', target: [0, 38, 14], leader: [-4, 64] },
        ],
      },
    ],
  };
}

export function createBridleJoint(): Joint {
  const stile = createBox([-48, 0], [0, 33], [-62, 48]);
  const rail = createBox([0, 66], [0, 33], [0, 48]);
  const tenon = createBox([-48, 0], [11, 22], [0, 48]);
  return {
    envelope: [...stile, ...rail],
    parts: [
      {
        solid: subtractSolids(stile, tenon),
        material: 'darkWood',
        grainAxis: 'z',
        cavities: tenon,
        labels: [{ text: 'Open mortise', target: [-16, 16.5, 48], leader: [84, -26] }],
      },
      {
        solid: [...rail, ...tenon],
        material: 'lightWood',
        grainAxis: 'x',
        explosion: [84, 0, 0],
        guides: [
          [-48, 11, 48],
          [-48, 22, 0],
        ],
        labels: [
          { text: 'Tenon', target: [-26, 22, 34], leader: [56, -62] },
          { text: 'Shoulder', target: [0, 33, 12], leader: [-4, 58] },
        ],
      },
    ],
  };
}

export function createHalfLap(): Joint {
  const lowerRail = createBox([-58, 58], [-22, 22], [0, 24]);
  const upperRail = createBox([-22, 22], [-58, 58], [0, 24]);
  return {
    envelope: [...lowerRail, ...subtractSolids(upperRail, lowerRail)],
    parts: [
      {
        solid: subtractSolids(lowerRail, createBox([-22, 22], [-22, 22], [12, 24])),
        material: 'darkWood',
        grainAxis: 'x',
        labels: [
          { text: 'Cheek', target: [2, 10, 12], leader: [-44, 54] },
          { text: 'Shoulder', target: [-22, 12, 18], leader: [-62, 46] },
        ],
      },
      {
        solid: subtractSolids(upperRail, createBox([-22, 22], [-22, 22], [0, 12])),
        material: 'lightWood',
        grainAxis: 'y',
        explosion: [0, 0, 82],
        guides: [
          [22, 22, 12],
          [22, -22, 12],
          [-22, 22, 12],
        ],
        labels: [{ text: 'Half thickness', target: [22, -8, 18], leader: [82, 44] }],
      },
    ],
  };
}
