// SCAFFOLD
export const receipt = {};
