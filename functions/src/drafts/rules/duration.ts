import type { CalendarUnit } from '../../../../src/domain/dates/calendarDate';
import {
  DAYS_PER_WEEK,
  MONTHS_PER_YEAR,
  NOMINAL_DAYS_BY_UNIT,
} from '../../../../src/domain/dates/durations';

export interface Duration {
  amount: number;
  unit: CalendarUnit | 'hours' | 'minutes';
}

const MINUTES_PER_DAY = 1440;

const SUBDIVISIONS: Partial<Record<Duration['unit'], Duration>> = {
  years: { amount: MONTHS_PER_YEAR, unit: 'months' },
  months: { amount: NOMINAL_DAYS_BY_UNIT.months, unit: 'days' },
  weeks: { amount: DAYS_PER_WEEK, unit: 'days' },
  hours: { amount: 60, unit: 'minutes' },
};

/** Multiplies `duration`. A fractional result moves to the next smaller unit: 1.5 years is 18 months. */
export function scaleDuration(duration: Duration, factor: number): Duration {
  const amount = duration.amount * factor;
  const subdivision = SUBDIVISIONS[duration.unit];
  return Number.isInteger(amount) || !subdivision
    ? { amount, unit: duration.unit }
    : scaleDuration(subdivision, amount);
}

/** Returns the sum, or undefined unless `second` is in the unit of `first` or its subdivision. */
export function addDurations(first: Duration, second: Duration): Duration | undefined {
  if (first.unit === second.unit) {
    return { amount: first.amount + second.amount, unit: first.unit };
  }
  const subdivision = SUBDIVISIONS[first.unit];
  return subdivision?.unit === second.unit
    ? addDurations(scaleDuration(subdivision, first.amount), second)
    : undefined;
}

function convertToMinutes({ amount, unit }: Duration): number {
  if (unit === 'minutes') {
    return amount;
  }
  return amount * (unit === 'hours' ? 60 : NOMINAL_DAYS_BY_UNIT[unit] * MINUTES_PER_DAY);
}

export function convertToDays(duration: Duration): number {
  return convertToMinutes(duration) / MINUTES_PER_DAY;
}

export function isCalendarUnit(unit: Duration['unit']): unit is CalendarUnit {
  return unit in NOMINAL_DAYS_BY_UNIT;
}
