// SCAFFOLD
export const account = {} as const;
