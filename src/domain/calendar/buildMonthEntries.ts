import range from 'lodash/range';
import times from 'lodash/times';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  parseCalendarDate,
} from '../dates/calendarDate';
import { DAYS_PER_WEEK } from '../dates/durations';
import { type CalendarRule, getFirstOccurrenceFrom } from '../items/calendarRule';
import { getScheduledDate } from '../items/dueDate';
import type { ItemSummary, StatusContext } from '../items/status';

export interface CalendarEntry extends ItemSummary {
  /** Set for a repeat after the current cycle, which cannot be done or snoozed yet. */
  isProjected?: boolean;
}

interface Month {
  startDate: CalendarDate;
  dayCount: number;
}

/** Returns the indices within `month` of the day at `firstIndex` and each `stepDays` after it. */
function getSteppedIndices(firstIndex: number, stepDays: number, month: Month): number[] {
  const skippedStepCount = Math.max(0, Math.ceil(-firstIndex / stepDays));
  return range(firstIndex + skippedStepCount * stepDays, month.dayCount, stepDays);
}

function getRuleIndices(
  rule: CalendarRule,
  afterDate: CalendarDate,
  month: Month,
  today: CalendarDate,
): number[] {
  const firstDate = getLaterDate(month.startDate, today);
  const minDate = afterDate < firstDate ? firstDate : addDays(afterDate, 1);
  const firstIndex = countDaysBetween(month.startDate, getFirstOccurrenceFrom(rule, minDate));
  // Only a weekly rule can occur twice in one month.
  const stepDays = rule.unit === 'weeks' ? rule.interval * DAYS_PER_WEEK : month.dayCount;
  return getSteppedIndices(firstIndex, stepDays, month);
}

/** Assumes that each cycle is done on its due date, or today when it is overdue. */
function getRepeatIndices(summary: ItemSummary, month: Month, context: StatusContext): number[] {
  const { item, dueDate } = summary;
  if (item.type === 'warranty' || item.kind === 'oneTime') {
    return [];
  }
  if (item.calendarRule === null) {
    const doneDate = getLaterDate(dueDate, context.today);
    const firstIndex = countDaysBetween(month.startDate, doneDate) + item.intervalDays;
    return getSteppedIndices(firstIndex, item.intervalDays, month);
  }
  const scheduledDate = item.snooze ? getScheduledDate(item, context.timeZone) : dueDate;
  return getRuleIndices(
    item.calendarRule,
    getLaterDate(dueDate, scheduledDate),
    month,
    context.today,
  );
}

/**
 * Returns the entries of each day of the month that begins on `startDate`: due dates and expiries
 * in the order of `summaries`, then projected repeats. Completed reminders are left out.
 */
export function buildMonthEntries(
  summaries: ItemSummary[],
  startDate: CalendarDate,
  context: StatusContext,
): Map<CalendarDate, CalendarEntry[]> {
  const month = { startDate, dayCount: parseCalendarDate(startDate).daysInMonth() };
  const startDaysLeft = countDaysBetween(context.today, startDate);
  const days = times(month.dayCount, index => {
    const entries: CalendarEntry[] = [];
    return { date: addDays(startDate, index), entries };
  });
  const candidates = summaries.filter(
    ({ status, daysLeft }) => status !== 'done' && daysLeft < startDaysLeft + month.dayCount,
  );

  for (const summary of candidates) {
    days[summary.daysLeft - startDaysLeft]?.entries.push(summary);
  }
  for (const summary of candidates) {
    for (const index of getRepeatIndices(summary, month, context)) {
      const day = days[index];
      day?.entries.push({
        item: summary.item,
        dueDate: day.date,
        daysLeft: startDaysLeft + index,
        status: 'ok',
        color: 'neutral',
        isProjected: true,
      });
    }
  }
  return new Map(days.map(day => [day.date, day.entries]));
}
