// SCAFFOLD
export function createDevDraftDependencies(): object {
  return {};
}
