// SCAFFOLD
export const transfer = {} as const;
