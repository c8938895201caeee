// SCAFFOLD
export interface ExtensionServices {}
