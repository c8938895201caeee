// SCAFFOLD
export type AccountDependencies = object;

export function createAccountFunctions(..._dependencies: object[]): object {
  return {};
}
