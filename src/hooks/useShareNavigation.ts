// SCAFFOLD
export function useShareNavigation(_navigationRef: object): void {}
