// SCAFFOLD
export function createTestReceiptServices() {
  return {};
}
