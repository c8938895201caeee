import { calendarRuleSchema, getNominalIntervalDays } from '../../items/calendarRule';
import { createSnooze } from '../../items/dueDate';
import {
  intervalDaysSchema,
  type OneTimeReminder,
  type Reminder,
  type RepeatingReminder,
} from '../../items/reminder';
import type { ImportContext } from '../parsedFile';
import { type Cells, RowError, validateCell } from './cells';
import { readDate, readPastDate, readTimestamp } from './dateCells';
import { parseDuration } from './durationCells';
import { readCommonFields, readName } from './readCommonFields';

type ScheduleField = 'kind' | 'intervalDays' | 'calendarRule' | 'dueAt';
type Schedule = Pick<RepeatingReminder, ScheduleField> | Pick<OneTimeReminder, ScheduleField>;

function readSchedule({ interval, startDate, dueAt }: Cells, context: ImportContext): Schedule {
  if (dueAt && !interval) {
    return { kind: 'oneTime', intervalDays: null, calendarRule: null, dueAt: readTimestamp(dueAt) };
  }
  if (dueAt || !interval) {
    throw new RowError('missingSchedule');
  }
  const { count, unit } = parseDuration(interval.text) ?? {};
  if (!count || !unit) {
    throw new RowError(count ? 'missingUnit' : 'invalidValue', interval);
  }
  const dayCount = unit === 'days' ? count : getNominalIntervalDays({ interval: count, unit });
  const rule = startDate && { interval: count, unit, startDate: readDate(startDate, context) };
  return {
    kind: 'repeating',
    intervalDays: validateCell(interval, intervalDaysSchema, dayCount),
    calendarRule: rule ? validateCell(interval, calendarRuleSchema, rule) : null,
    dueAt: null,
  };
}

export function readReminder(cells: Cells, context: ImportContext): Reminder {
  const { lastDoneAt, completedAt, completedThrough, snoozedUntil } = cells;
  const reminder: Reminder = {
    type: 'reminder',
    name: readName(cells),
    lastDoneAt: lastDoneAt ? readPastDate(lastDoneAt, context) : null,
    completedAt: completedAt ? readTimestamp(completedAt) : null,
    completedThrough: completedThrough ? readDate(completedThrough, context) : null,
    snooze: null,
    doneEntries: [],
    ...readSchedule(cells, context),
    ...readCommonFields(cells, context),
  };
  if (!snoozedUntil) {
    return reminder;
  }
  const snooze = createSnooze(reminder, readDate(snoozedUntil, context), context.timeZone);
  return { ...reminder, snooze };
}
