// Renders the sample workshop's pictures. Each takes about half a minute, so pass the names of the
// scenes that changed as arguments. Without arguments, every scene is rendered.

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { photoScenes } from './photoScenes';
import { renderPhoto } from './renderer/renderPhoto';
import { SAMPLE_PHOTO_SIZE } from '../../dev/sample/samplePhotoSize';

const OUTPUT_DIRECTORY = 'dev/sample/photos';
const SUPERSAMPLING_FACTOR = 1.5;
const MAX_FILE_BYTES = 60_000;
const MAX_QUALITY = 86;

/** Lowers `quality` until the JPEG fits in `MAX_FILE_BYTES`. */
async function encodeJpeg(image: Sharp, quality: number): Promise<Buffer> {
  const jpeg = await image.jpeg({ quality, mozjpeg: true }).toBuffer();
  return jpeg.length <= MAX_FILE_BYTES ? jpeg : encodeJpeg(image, quality - 4);
}

async function generateSamplePhotos(sceneNames: string[]): Promise<void> {
  const width = SAMPLE_PHOTO_SIZE.width * SUPERSAMPLING_FACTOR;
  const height = SAMPLE_PHOTO_SIZE.height * SUPERSAMPLING_FACTOR;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const name of sceneNames) {
    const scene = photoScenes[name];
    if (!scene) throw new Error(`photoScenes has no scene named "${name}"`);
    const image = sharp(renderPhoto(scene, width, height), { raw: { width, height, channels: 3 } });
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
    await writeFile(outputPath, await encodeJpeg(image.resize(SAMPLE_PHOTO_SIZE), MAX_QUALITY));
    console.log(outputPath);
  }
}

const requestedNames = process.argv.slice(2);
void generateSamplePhotos(requestedNames.length > 0 ? requestedNames : Object.keys(photoScenes));
