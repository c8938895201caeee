// SCAFFOLD
export const form = {} as const;
