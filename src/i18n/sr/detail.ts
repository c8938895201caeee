// SCAFFOLD
export const detail = {};
