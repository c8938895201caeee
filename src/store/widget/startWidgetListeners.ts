// SCAFFOLD
export function startWidgetListeners(_startListening: object): void {}
