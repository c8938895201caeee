// SCAFFOLD
export function createItemFunctions(): object {
  return {};
}
