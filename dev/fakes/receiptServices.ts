// SCAFFOLD
export function createDevReceiptServices(_firebaseClient: object): object {
  return {};
}
