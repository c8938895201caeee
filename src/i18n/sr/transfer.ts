// SCAFFOLD
export const transfer = {};
