// SCAFFOLD
export const notifications = {} as const;
