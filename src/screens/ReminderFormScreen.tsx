// SCAFFOLD
export function ReminderFormScreen(): null {
  return null;
}
