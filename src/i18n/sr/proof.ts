// SCAFFOLD
export const proof = {};
