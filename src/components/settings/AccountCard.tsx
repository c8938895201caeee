// SCAFFOLD
export function AccountCard(): null {
  return null;
}
