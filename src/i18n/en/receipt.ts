// SCAFFOLD
export const receipt = {} as const;
