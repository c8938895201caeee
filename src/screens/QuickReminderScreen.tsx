// SCAFFOLD
export function QuickReminderScreen(): null {
  return null;
}
