// SCAFFOLD
export type NotificationDependencies = object;

export function createNotificationFunctions(..._dependencies: object[]): object {
  return {};
}
