// SCAFFOLD
export const reminder = {};
