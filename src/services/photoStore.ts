/** A processed JPEG in the cache directory. The system may delete it once the app has closed. */
export interface StagedImage {
  uri: string;
  width: number;
  height: number;
}

/** Photo files. A `fileUri` is the relative path that a photo row stores. */
export interface PhotoStore {
  /** Re-encodes the image at `sourceUri` as an upright JPEG without metadata. */
  stageImage: (sourceUri: string) => Promise<StagedImage>;
  /** Copies the staged image at `stagedUri` into the photo directory. */
  saveFile: (stagedUri: string, fileUri: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (fileUri: string) => Promise<void>;
  /** Returns the absolute URI under the current document directory. */
  resolveUri: (fileUri: string) => string;
  hasFile: (fileUri: string) => boolean;
}
