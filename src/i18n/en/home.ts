// SCAFFOLD
export const home = {} as const;
