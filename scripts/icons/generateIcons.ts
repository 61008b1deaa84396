import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { palettes } from '@/core/theme';

const OUTPUT_DIRECTORY = 'assets/images';
const { light, dark } = palettes;

// The mark is a book whose cover is dovetailed into its spine, on a canvas centred at the origin.
const BOOK = 'M-30-46H32a4 4 0 0 1 4 4V31H-36V-40a6 6 0 0 1 6-6z';
const JOINT_LINE = 'M-9-47V-31L-27-36V-12L-9-17V2L-27-3V21L-9 16V32';
const BACK_BOARD = 'M-36 30H-26V31a5.5 5.5 0 0 0 0 11H36V46H-28a8 8 0 0 1-8-8z';
const PAGES = 'M-32 30H34q-3 6.5 0 13H-32z';
const BOOKMARK = 'M12 36H24V55L18 50.5L12 55z';
const GRAIN =
  'M-2-31C10-35 20-27 36-31M-2-19C10-24 22-15 36-19M2-7C12-11 24-3 36-7M-2 6C12 2 22 10 36 5M-2 18C10 15 22 21 36 17';

function drawColorMark(pageColor: string): string {
  return `
    <clipPath id="book"><path d="${BOOK}"/></clipPath>
    <path d="${PAGES}" fill="${pageColor}"/>
    <path d="${BACK_BOARD}" fill="${light.woodDark}"/>
    <path d="${BOOKMARK}" fill="${dark.primary}"/>
    <g clip-path="url(#book)">
      <path d="${JOINT_LINE}H40V-47z" fill="${light.woodLight}"/>
      <path d="${JOINT_LINE}H-40V-47z" fill="${light.woodDark}" stroke="${light.woodDark}" stroke-width=".5"/>
      <path d="${GRAIN}" fill="none" stroke="${light.woodDark}" stroke-opacity=".4" stroke-width="1.2" stroke-linecap="round"/>
    </g>`;
}

/** Android uses only the alpha channel of this mark, so the joint is cut out as a saw kerf. */
function drawMonochromeMark(): string {
  return `
    <mask id="kerf">
      <path d="${BOOK}${BACK_BOARD}" fill="white"/>
      <path d="${BOOKMARK}" fill="white"/>
      <path d="${JOINT_LINE}" fill="none" stroke="black" stroke-width="4"/>
    </mask>
    <rect x="-60" y="-60" width="120" height="120" fill="white" mask="url(#kerf)"/>`;
}

// `canvasSize` is in the mark's units. At 204 the mark fits Android's adaptive icon safe zone.
const IMAGES = [
  {
    name: 'icon',
    pixelSize: 1024,
    canvasSize: 144,
    mark: drawColorMark(light.background),
    background: light.primary,
  },
  {
    name: 'adaptive-foreground',
    pixelSize: 1024,
    canvasSize: 204,
    mark: drawColorMark(light.background),
  },
  { name: 'adaptive-monochrome', pixelSize: 1024, canvasSize: 204, mark: drawMonochromeMark() },
  { name: 'notification-icon', pixelSize: 96, canvasSize: 116, mark: drawMonochromeMark() },
  { name: 'splash-light', pixelSize: 1024, canvasSize: 144, mark: drawColorMark(light.surface) },
  { name: 'splash-dark', pixelSize: 1024, canvasSize: 144, mark: drawColorMark(dark.text) },
];

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, pixelSize, canvasSize, mark, background } of IMAGES) {
    const viewBox = [-canvasSize / 2, -canvasSize / 2 + 2, canvasSize, canvasSize].join(' ');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${mark}</svg>`;
    // The App Store refuses an icon with an alpha channel.
    await sharp(Buffer.from(svg))
      .flatten(background ? { background } : false)
      .png()
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void generateIcons();
