// SCAFFOLD
export function createTestExtensionServices() {
  return {};
}
