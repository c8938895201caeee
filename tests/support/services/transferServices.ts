// SCAFFOLD
export function createTestTransferServices() {
  return {};
}
