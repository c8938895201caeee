// SCAFFOLD
export const detail = {} as const;
