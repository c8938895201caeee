// SCAFFOLD
export const notifications = {};
