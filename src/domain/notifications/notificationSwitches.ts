import type { ItemType } from '../items/item';
import type { Settings } from '../settings/settings';

/** Returns true when both the master switch and the switch of `itemType` are on. */
export function isNotificationEnabled(itemType: ItemType, settings: Settings): boolean {
  const { notifyAll, notifyReminders, notifyWarranties } = settings;
  return notifyAll && (itemType === 'reminder' ? notifyReminders : notifyWarranties);
}

export function isOverdueSummaryEnabled(settings: Settings): boolean {
  return settings.notifyOverdueSummary && isNotificationEnabled('reminder', settings);
}
