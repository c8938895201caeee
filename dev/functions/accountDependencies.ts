// SCAFFOLD
export function createDevAccountDependencies(): object {
  return {};
}
