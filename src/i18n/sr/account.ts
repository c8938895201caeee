// SCAFFOLD
export const account = {};
