import clamp from 'lodash/clamp';
import { addDays, type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { getDueDate, getScheduledDate } from './dueDate';
import { isCompleted, type Item } from './item';

type ItemStatus = 'overdue' | 'expired' | 'urgent' | 'ok' | 'done';
export type StatusColor = 'red' | 'orange' | 'yellow' | 'neutral' | 'green';

const MAX_ORANGE_DAYS_LEFT = 2;

export interface StatusContext {
  today: CalendarDate;
  timeZone: TimeZone;
  /** The account's urgent window, for items without their own. */
  urgentDays: number;
}

/** An item with the values that follow from today's date. */
export interface ItemSummary {
  item: Item;
  dueDate: CalendarDate;
  daysLeft: number;
  status: ItemStatus;
  color: StatusColor;
}

export function getUrgentDays(item: Item, defaultUrgentDays: number): number {
  return item.urgentDays ?? defaultUrgentDays;
}

function getStatus(item: Item, daysLeft: number, defaultUrgentDays: number): ItemStatus {
  if (isCompleted(item)) {
    return 'done';
  }
  if (daysLeft < 0) {
    return item.type === 'warranty' ? 'expired' : 'overdue';
  }
  return daysLeft <= getUrgentDays(item, defaultUrgentDays) ? 'urgent' : 'ok';
}

function getStatusColor(status: ItemStatus, daysLeft: number): StatusColor {
  switch (status) {
    case 'overdue':
    case 'expired':
      return 'red';
    case 'urgent':
      return daysLeft <= MAX_ORANGE_DAYS_LEFT ? 'orange' : 'yellow';
    case 'ok':
      return 'neutral';
    case 'done':
      return 'green';
  }
}

function createSummary(
  item: Item,
  dueDate: CalendarDate,
  daysLeft: number,
  defaultUrgentDays: number,
): ItemSummary {
  const status = getStatus(item, daysLeft, defaultUrgentDays);
  return { item, dueDate, daysLeft, status, color: getStatusColor(status, daysLeft) };
}

export function summarizeItem(item: Item, context: StatusContext): ItemSummary {
  const dueDate = getDueDate(item, context.timeZone);
  return createSummary(item, dueDate, countDaysBetween(context.today, dueDate), context.urgentDays);
}

/** Returns `summary` as it will be `dayCount` days later. */
export function advanceSummary(
  summary: ItemSummary,
  dayCount: number,
  defaultUrgentDays: number,
): ItemSummary {
  const { item, dueDate, daysLeft } = summary;
  return createSummary(item, dueDate, daysLeft - dayCount, defaultUrgentDays);
}

function getCycleStartDate(item: Item, timeZone: TimeZone): CalendarDate {
  if (item.type === 'warranty') {
    return item.purchaseDate;
  }
  if (item.kind === 'oneTime') {
    return timeZone.getDate(item.createdAt);
  }
  if (item.calendarRule !== null) {
    return addDays(getScheduledDate(item, timeZone), -item.intervalDays);
  }
  return item.lastDoneAt ?? timeZone.getDate(item.createdAt);
}

/** Returns the elapsed fraction of the current cycle, from 0 to 1. */
export function getCycleProgress(summary: ItemSummary, timeZone: TimeZone): number {
  if (summary.daysLeft <= 0 || summary.status === 'done') {
    return 1;
  }
  const cycleDays = countDaysBetween(getCycleStartDate(summary.item, timeZone), summary.dueDate);
  return clamp(1 - summary.daysLeft / cycleDays, 0, 1);
}
