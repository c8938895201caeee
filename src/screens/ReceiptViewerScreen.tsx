// SCAFFOLD
export function ReceiptViewerScreen(): null {
  return null;
}
