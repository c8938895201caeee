// SCAFFOLD
export function EditCompletionScreen(): null {
  return null;
}
