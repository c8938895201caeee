// SCAFFOLD
export function createTestAccountServices() {
  return {};
}
