// SCAFFOLD
export function NotificationSection(): null {
  return null;
}
