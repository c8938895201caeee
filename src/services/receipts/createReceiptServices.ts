// SCAFFOLD
export function createReceiptServices(_firebaseClient: object): object {
  return {};
}
