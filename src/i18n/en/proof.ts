// SCAFFOLD
export const proof = {} as const;
