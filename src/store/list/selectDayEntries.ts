import { buildMonthEntries, type CalendarEntry } from '../../domain/calendar/buildMonthEntries';
import { getMonthStart } from '../../domain/calendar/calendarMonth';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { RootState } from '../types';
import { createLatestSelector } from './createLatestSelector';
import { selectStatusContext, selectSummariesByUrgency } from './listSelectors';

const selectMonthEntries = createLatestSelector(
  [
    selectSummariesByUrgency,
    (_state: RootState, monthStart: CalendarDate) => monthStart,
    selectStatusContext,
  ],
  buildMonthEntries,
);

/** The due dates, expiries and projected repeats on `date`. Its whole month is built once. */
export function selectDayEntries(state: RootState, date: CalendarDate): CalendarEntry[] {
  return selectMonthEntries(state, getMonthStart(date)).get(date) ?? [];
}
