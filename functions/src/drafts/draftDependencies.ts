// SCAFFOLD
export function createDraftDependencies(): object {
  return {};
}
