// SCAFFOLD
export const form = {};
