// SCAFFOLD
export function createReceiptDependencies(): object {
  return {};
}
