import { addDays, type CalendarDate, getLaterDate } from '../dates/calendarDate';

const SNOOZE_PRESETS = [
  { name: 'day', dayCount: 1 },
  { name: 'threeDays', dayCount: 3 },
  { name: 'week', dayCount: 7 },
] as const;

export type SnoozePresetName = (typeof SNOOZE_PRESETS)[number]['name'];

interface SnoozeOptions {
  /** The date from which the presets count. */
  origin: 'today' | 'dueDate';
  presets: { name: SnoozePresetName; date: CalendarDate }[];
  minDate: CalendarDate;
}

/** Counts from the later of `today` and `dueDate`, so that no option moves the due date earlier. */
export function getSnoozeOptions(dueDate: CalendarDate, today: CalendarDate): SnoozeOptions {
  const originDate = getLaterDate(dueDate, today);
  return {
    origin: originDate === today ? 'today' : 'dueDate',
    presets: SNOOZE_PRESETS.map(({ name, dayCount }) => ({
      name,
      date: addDays(originDate, dayCount),
    })),
    minDate: addDays(originDate, 1),
  };
}
