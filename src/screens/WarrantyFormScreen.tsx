// SCAFFOLD
export function WarrantyFormScreen(): null {
  return null;
}
