export function createFakeFileExchange() {
  return { shareFile: jest.fn(async () => {}) };
}
