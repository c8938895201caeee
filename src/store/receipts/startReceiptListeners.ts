// SCAFFOLD
export function startReceiptListeners(_startListening: object): void {}
