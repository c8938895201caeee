// SCAFFOLD
export const widget = {} as const;
