// SCAFFOLD
export function registerNotificationHandlers(_store: object): void {}
