// An in-memory expo-file-system with the native module's failure rules, for `jest.mock`.

const DEFAULT_DOCUMENT_URI = 'file:///container/Documents';
const CACHE_URI = 'file:///container/Caches';

/** `files` maps each URI to its content. */
export const disk = { files: new Map(), directories: new Set(), documentUri: DEFAULT_DOCUMENT_URI };

export function resetDisk() {
  disk.files = new Map();
  disk.directories = new Set([DEFAULT_DOCUMENT_URI, CACHE_URI]);
  disk.documentUri = DEFAULT_DOCUMENT_URI;
}

function joinUri(parts) {
  return new URL(parts.map((part) => part.uri ?? part).join('/')).href;
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.directories.add(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(destination, { overwrite = false } = {}) {
    // The native copy completes on a later tick, so a missing `await` is observable.
    await new Promise(setImmediate);
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (!destination.parentDirectory.exists)
      throw new Error(`${destination.uri} has no parent directory`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    disk.files.set(destination.uri, disk.files.get(this.uri));
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.documentUri);
  },
  get cache() {
    return new Directory(CACHE_URI);
  },
};
