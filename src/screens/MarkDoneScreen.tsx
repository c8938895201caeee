// SCAFFOLD
export function MarkDoneScreen(): null {
  return null;
}
