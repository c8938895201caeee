import { z } from 'zod';
import {
  addToDate,
  type CalendarDate,
  calendarDateSchema,
  countUnitsBetween,
} from '../dates/calendarDate';
import { NOMINAL_DAYS_BY_UNIT } from '../dates/durations';
import { MAX_CALENDAR_INTERVAL } from './limits';

export const CALENDAR_RULE_UNITS = ['weeks', 'months', 'years'] as const;

/** Fixed dates: `startDate`, then every `interval` units after it. */
export const calendarRuleSchema = z
  .object({
    interval: z.int().min(1),
    unit: z.enum(CALENDAR_RULE_UNITS),
    startDate: calendarDateSchema,
  })
  .refine(rule => rule.interval <= MAX_CALENDAR_INTERVAL[rule.unit], {
    path: ['interval'],
    message: 'interval exceeds MAX_CALENDAR_INTERVAL for its unit',
  });

export type CalendarRule = z.infer<typeof calendarRuleSchema>;

/** Returns the `intervalDays` that a reminder with `rule` stores. */
export function getNominalIntervalDays(rule: Pick<CalendarRule, 'interval' | 'unit'>): number {
  return rule.interval * NOMINAL_DAYS_BY_UNIT[rule.unit];
}

/**
 * Returns occurrence number `index`, where 0 is `startDate`. Each one is computed from
 * `startDate`, so a 31st that a short month clamps returns to the 31st.
 */
function getOccurrence(rule: CalendarRule, index: number): CalendarDate {
  return addToDate(rule.startDate, index * rule.interval, rule.unit);
}

/** Returns the first occurrence on or after `minDate`. */
export function getFirstOccurrenceFrom(rule: CalendarRule, minDate: CalendarDate): CalendarDate {
  if (minDate <= rule.startDate) {
    return rule.startDate;
  }
  const index = Math.floor(countUnitsBetween(rule.startDate, minDate, rule.unit) / rule.interval);
  const occurrence = getOccurrence(rule, index);
  return occurrence >= minDate ? occurrence : getOccurrence(rule, index + 1);
}
