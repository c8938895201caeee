// SCAFFOLD
export function createDevReceiptDependencies(): object {
  return {};
}
