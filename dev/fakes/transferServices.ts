// SCAFFOLD
export function createDevTransferServices(): object {
  return {};
}
