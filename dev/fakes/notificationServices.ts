// SCAFFOLD
export function createDevNotificationServices(_firebaseClient: object): object {
  return {};
}
