// SCAFFOLD
export type DraftDependencies = object;

export function createDraftFunctions(..._dependencies: object[]): object {
  return {};
}
