// SCAFFOLD
export function createDevNotificationDependencies(): object {
  return {};
}
