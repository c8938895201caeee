// SCAFFOLD
export const reminder = {} as const;
