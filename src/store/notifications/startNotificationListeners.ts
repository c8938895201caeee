// SCAFFOLD
export function startNotificationListeners(_startListening: object): void {}
