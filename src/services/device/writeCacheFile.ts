import { File, Paths } from 'expo-file-system';

import type { TextFile } from '../fileExchange';

export async function writeCacheFile({ name, text }: TextFile): Promise<File> {
  const file = new File(Paths.cache, name);
  await file.write(text);
  return file;
}
