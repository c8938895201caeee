// SCAFFOLD
export const calendar = {};
