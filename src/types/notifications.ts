// SCAFFOLD
export interface NotificationServices {}
