// SCAFFOLD
export function createDevExtensionServices(): object {
  return {};
}
