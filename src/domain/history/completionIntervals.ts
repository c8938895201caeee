import mean from 'lodash/mean';
import { countDaysBetween } from '../dates/calendarDate';
import type { Completion } from '../items/completion';

export interface HistoryEntry {
  completion: Completion;
  /** Days since the completion before it; null for the oldest one. */
  intervalDays: number | null;
}

/** `completions` must be sorted newest first. */
export function getHistoryEntries(completions: Completion[]): HistoryEntry[] {
  return completions.map((completion, index) => {
    const previous = completions[index + 1];
    return {
      completion,
      // After a flight to the west, a later completion can have an earlier local date.
      intervalDays: previous
        ? Math.max(0, countDaysBetween(previous.doneDate, completion.doneDate))
        : null,
    };
  });
}

/**
 * Returns the rounded mean of the days between `completions`, or null when they are all on one day.
 * Several completions on one day count as one.
 */
export function getAverageIntervalDays(completions: Completion[]): number | null {
  const intervals = getHistoryEntries(completions)
    .map(entry => entry.intervalDays ?? 0)
    .filter(intervalDays => intervalDays > 0);
  return intervals.length > 0 ? Math.round(mean(intervals)) : null;
}
