// SCAFFOLD
export const calendar = {} as const;
