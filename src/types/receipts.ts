// SCAFFOLD
export interface ReceiptServices {}
