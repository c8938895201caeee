// SCAFFOLD
export function registerWidgetHandler(_store: object): void {}
