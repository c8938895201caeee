import sortedIndexBy from 'lodash/sortedIndexBy';
import type { TimeZone } from '../dates/timeZone';
import { getDueTimestamp } from '../items/dueDate';
import { getItemName, type Item } from '../items/item';
import type { ItemSummary } from '../items/status';
import { isLongExpired } from '../items/warrantyCountdown';

export const SORT_ORDERS = ['urgency', 'name', 'dateAdded'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (first: ItemSummary, second: ItemSummary, timeZone: TimeZone) => number;

// The Serbian Latin alphabet keeps the English letters in order, so it serves both languages.
const nameCollator = new Intl.Collator('sr-Latn', { numeric: true });

/** Returns true for a completed reminder or a long-expired warranty. */
export function isInactive(summary: ItemSummary): boolean {
  return summary.status === 'done' || isLongExpired(summary);
}

/** An item without a time of day sorts after the timed reminders of its day. */
function getTimeSortKey(item: Item, timeZone: TimeZone): number {
  const hasTime = item.type === 'reminder' && item.kind === 'oneTime';
  return hasTime ? getDueTimestamp(item, timeZone) : Number.MAX_SAFE_INTEGER;
}

function compareByUrgency(first: ItemSummary, second: ItemSummary, timeZone: TimeZone): number {
  const isFirstInactive = isInactive(first);
  if (isFirstInactive !== isInactive(second)) {
    return isFirstInactive ? 1 : -1;
  }
  const order =
    first.daysLeft - second.daysLeft ||
    getTimeSortKey(first.item, timeZone) - getTimeSortKey(second.item, timeZone);
  return isFirstInactive ? -order : order;
}

/** Newest first. The id breaks a tie, so every phone shows the same order. */
function compareByDateAdded({ item: first }: ItemSummary, { item: second }: ItemSummary): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

const COMPARATORS: Record<SortOrder, Comparator> = {
  urgency: compareByUrgency,
  name: (first, second) => nameCollator.compare(getItemName(first.item), getItemName(second.item)),
  dateAdded: compareByDateAdded,
};

function createComparator(
  sortOrder: SortOrder,
  timeZone: TimeZone,
): (first: ItemSummary, second: ItemSummary) => number {
  const compareSummaries = COMPARATORS[sortOrder];
  return (first, second) =>
    compareSummaries(first, second, timeZone) || compareByDateAdded(first, second);
}

/**
 * Returns a sorted copy of `summaries`. The `urgency` order is ascending `daysLeft`; completed
 * reminders and long-expired warranties come last, the most recent first.
 */
export function sortSummaries(
  summaries: ItemSummary[],
  sortOrder: SortOrder,
  timeZone: TimeZone,
): ItemSummary[] {
  return [...summaries].sort(createComparator(sortOrder, timeZone));
}

/** Returns a copy of `sortedSummaries` with `summary` at the index that a binary search finds. */
export function insertSummary(
  sortedSummaries: ItemSummary[],
  summary: ItemSummary,
  sortOrder: SortOrder,
  timeZone: TimeZone,
): ItemSummary[] {
  const compareSummaries = createComparator(sortOrder, timeZone);
  const isNotBefore = (other: ItemSummary): boolean => compareSummaries(other, summary) >= 0;
  const index = sortedIndexBy(sortedSummaries, summary, isNotBefore);
  return sortedSummaries.slice(0, index).concat([summary], sortedSummaries.slice(index));
}
