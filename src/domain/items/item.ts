import type { Reminder } from './reminder';
import type { Warranty } from './warranty';

export type Item = Reminder | Warranty;
export type ItemType = Item['type'];

export function getItemName(item: Item): string {
  return item.type === 'reminder' ? item.name : item.product;
}

/** Returns true for a one-time reminder that is done. It has no status and sends no notification. */
export function isCompleted(item: Item): boolean {
  return item.type === 'reminder' && item.kind === 'oneTime' && item.completedAt !== null;
}
