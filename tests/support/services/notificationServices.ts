// SCAFFOLD
export function createTestNotificationServices() {
  return {};
}
