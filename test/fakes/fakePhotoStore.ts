const DOCUMENT_DIRECTORY = 'file:///documents/';
const CACHE_DIRECTORY = 'file:///cache/';

/** `fileUris` holds the files in the photo directory. */
export function createFakePhotoStore() {
  const fileUris = new Set();
  let stagedCount = 0;
  return {
    fileUris,
    canLoad: (uri) =>
      uri.startsWith(CACHE_DIRECTORY) || fileUris.has(uri.replace(DOCUMENT_DIRECTORY, '')),
    stageImage: jest.fn(async () => ({
      uri: `${CACHE_DIRECTORY}${++stagedCount}.jpg`,
      width: 2048,
      height: 1536,
    })),
    saveFile: jest.fn(async (_stagedUri, fileUri) => void fileUris.add(fileUri)),
    deleteFile: jest.fn(async (fileUri) => void fileUris.delete(fileUri)),
    resolveUri: (fileUri) => `${DOCUMENT_DIRECTORY}${fileUri}`,
    hasFile: (fileUri) => fileUris.has(fileUri),
  };
}
