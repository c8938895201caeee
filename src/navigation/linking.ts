// SCAFFOLD
export function createLinking(_services: object): undefined {}
