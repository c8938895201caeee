// SCAFFOLD
export const widget = {};
