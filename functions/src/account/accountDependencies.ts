// SCAFFOLD
export function createAccountDependencies(): object {
  return {};
}
