// SCAFFOLD
export function SnoozeScreen(): null {
  return null;
}
