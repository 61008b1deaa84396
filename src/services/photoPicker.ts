export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Prompts if the system still allows it. Resolves to whether `source` may be used. */
  requestPermission: (source: PhotoSource) => Promise<boolean>;
  /** Resolves to the URIs of up to `limit` original images, or to none on cancel. */
  pickPhotos: (source: PhotoSource, limit: number) => Promise<string[]>;
  /** Resolves, once, to the images picked while Android had destroyed the activity. */
  takePendingPhotos: () => Promise<string[]>;
}
