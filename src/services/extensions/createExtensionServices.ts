// SCAFFOLD
export function createExtensionServices(): object {
  return {};
}
