// SCAFFOLD
export function createAccountServices(_firebaseClient: object): object {
  return {};
}
