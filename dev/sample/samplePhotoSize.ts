export const SAMPLE_PHOTO_SIZE = { width: 1200, height: 900 };
