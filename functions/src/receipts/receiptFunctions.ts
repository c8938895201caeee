// SCAFFOLD
export type ReceiptDependencies = object;

export function createReceiptFunctions(..._dependencies: object[]): object {
  return {};
}
