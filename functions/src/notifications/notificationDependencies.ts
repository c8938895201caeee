// SCAFFOLD
export function createNotificationDependencies(): object {
  return {};
}
