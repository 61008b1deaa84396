import type { FileExchange } from '@/services/fileExchange';

/** A download stands in for the share sheet. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async shareFile(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
    },
  };
}
