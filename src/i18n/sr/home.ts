// SCAFFOLD
export const home = {};
