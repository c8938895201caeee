// SCAFFOLD
export function createNotificationServices(_firebaseClient: object): object {
  return {};
}
