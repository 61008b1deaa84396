export function createFakeScheduler() {
  return { getPermission: async () => ({ isAllowed: true, canPrompt: false }) };
}
