/** The localStorage key that makes the receipt fakes simulate a `ReceiptScenario`. */
export const RECEIPT_SCENARIO_KEY = 'receiptScenario';

export type ReceiptScenario =
  'fiscalQrCode' | 'noCamera' | 'permissionDenied' | 'transferFails' | 'transferStalls';

export function isReceiptScenario(scenario: ReceiptScenario): boolean {
  return localStorage.getItem(RECEIPT_SCENARIO_KEY) === scenario;
}
