// SCAFFOLD
export interface TransferServices {}
