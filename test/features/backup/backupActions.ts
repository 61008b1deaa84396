import { createPickedFile } from '../../fakes/fakeFileExchange';
import { pressControl } from '../../support/actions';

/** Picks a file with `content`, starting from Settings. Returns the picked file. */
export async function pickImportFile(services, content, fields = {}) {
  const file = createPickedFile(content, fields);
  services.fileExchange.pickFile.mockResolvedValueOnce(file);
  await pressControl(/^Import JSON/);
  return file;
}

export async function confirmReplace() {
  await pressControl('Replace all');
  await pressControl('Replace');
}
