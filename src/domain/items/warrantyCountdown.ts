import { addDays, countUnitsBetween } from '../dates/calendarDate';
import type { ItemSummary } from './status';

const MAX_COUNTDOWN_DAYS = 60;
const MAX_RECENTLY_EXPIRED_DAYS = 30;

interface Countdown {
  count: number;
  unit: 'days' | 'months';
}

/** Returns a warranty's remaining time: whole calendar months, or days from 60 days down. */
export function getWarrantyCountdown({ dueDate, daysLeft }: ItemSummary): Countdown {
  const today = addDays(dueDate, -daysLeft);
  const monthsLeft = countUnitsBetween(today, dueDate, 'months');
  // Across two 31-day months, 61 days are one whole month, which would read as less than 60 days.
  if (daysLeft <= MAX_COUNTDOWN_DAYS || monthsLeft < 2) {
    return { count: daysLeft, unit: 'days' };
  }
  return { count: monthsLeft, unit: 'months' };
}

/** Returns true for a warranty that expired more than 30 days ago. */
export function isLongExpired({ status, daysLeft }: ItemSummary): boolean {
  return status === 'expired' && -daysLeft > MAX_RECENTLY_EXPIRED_DAYS;
}
