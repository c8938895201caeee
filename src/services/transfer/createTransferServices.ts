// SCAFFOLD
export function createTransferServices(): object {
  return {};
}
