
import { stageImage } from '@/services/device/stageImage';
import type { PhotoStore } from '@/services/photoStore';
import { createStore, del, entries, set } from 'idb-keyval';

/** Keeps photo files as blobs in IndexedDB, keyed by `fileUri`. */
export async function openBrowserPhotoStore(): Promise<PhotoStore> {
  const blobStore = createStore('photos', 'blobs');
  const storedBlobs = await entries<string, Blob>(blobStore);
  const objectUrls = new Map(
    storedBlobs.map(([fileUri, blob]) => [fileUri, URL.createObjectURL(blob)]),
  );

  return {
    stageImage,
    async saveFile(stagedUri, fileUri) {
      const blob = await (await fetch(stagedUri)).blob();
      await set(fileUri, blob, blobStore);
      objectUrls.set(fileUri, URL.createObjectURL(blob));
    },
    async deleteFile(fileUri) {
      objectUrls.delete(fileUri);
      await del(fileUri, blobStore);
    },
    // An empty data URL fails to load, as a missing file does.
    resolveUri: (fileUri) => objectUrls.get(fileUri) ?? 'data:,',
    hasFile: (fileUri) => objectUrls.has(fileUri),
  };
}
