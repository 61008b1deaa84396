import * as Sharing from 'expo-sharing';

import type { FileExchange } from '../fileExchange';

export function createDeviceFileExchange(): FileExchange {
  return { shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }) };
}
