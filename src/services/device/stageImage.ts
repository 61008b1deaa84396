import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { StagedImage } from '../photoStore';

const MAX_LONG_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

/**
 * Loading applies the EXIF orientation and saving writes pixels only, so every image is re-encoded,
 * whatever its size, to make it upright and drop its location.
 */
export async function stageImage(sourceUri: string): Promise<StagedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker can report 0 × 0, so the size comes from the decoded image.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_LONG_EDGE_PX) {
      const longEdge = original.width >= original.height ? 'width' : 'height';
      resized = await context.resize({ [longEdge]: MAX_LONG_EDGE_PX }).renderAsync();
    }
    const { uri, width, height } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
