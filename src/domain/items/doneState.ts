import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { CalendarDate } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import type { Completion } from './completion';
import { getScheduledDate } from './dueDate';
import { MAX_DONE_ENTRY_COUNT } from './limits';
import type { DoneEntry, Reminder } from './reminder';

function createDoneEntry({ id, doneDate, occurrenceDate }: Completion): DoneEntry {
  return { completionId: id, doneDate, occurrenceDate };
}

function getDoneEntries({ doneEntries, lastDoneAt, completedThrough }: Reminder): DoneEntry[] {
  if (doneEntries.length > 0 || lastDoneAt === null) {
    return doneEntries;
  }
  return [{ completionId: null, doneDate: lastDoneAt, occurrenceDate: completedThrough }];
}

function setDoneEntries(reminder: Reminder, entries: DoneEntry[]): Reminder {
  return {
    ...reminder,
    doneEntries: sortBy(uniqBy(entries, 'completionId'), 'doneDate').slice(-MAX_DONE_ENTRY_COUNT),
    lastDoneAt: max(entries.map(entry => entry.doneDate)) ?? null,
    completedThrough: max(entries.map(entry => entry.occurrenceDate)) ?? null,
  };
}

/**
 * Returns the calendar occurrence that a Done on `doneDate` completes. A date before `lastDoneAt`
 * only adds to the history, and completes none.
 */
export function getCompletedOccurrence(
  reminder: Reminder,
  doneDate: CalendarDate,
  timeZone: TimeZone,
): CalendarDate | null {
  const isBeforeLastDone = reminder.lastDoneAt !== null && doneDate < reminder.lastDoneAt;
  if (reminder.calendarRule === null || isBeforeLastDone) {
    return null;
  }
  return getScheduledDate(reminder, timeZone);
}

/** Returns `reminder` after `completion`. `lastDoneAt` never moves back. */
export function applyCompletion(reminder: Reminder, completion: Completion): Reminder {
  return {
    ...setDoneEntries(reminder, [...getDoneEntries(reminder), createDoneEntry(completion)]),
    completedAt: reminder.kind === 'oneTime' ? (reminder.completedAt ?? completion.doneAt) : null,
  };
}

/**
 * Returns `reminder` without `completion`: `lastDoneAt` falls back to the latest remaining
 * completion, or to the date that the reminder had before. `doneEntries` is bounded, so
 * `latestRemaining`, taken from the history, refills it.
 */
export function revertCompletion(
  reminder: Reminder,
  completion: Completion,
  latestRemaining: Completion | null,
): Reminder {
  const entries = getDoneEntries(reminder);
  const revertedEntry =
    entries.find(entry => entry.completionId === completion.id) ??
    entries.find(entry => entry.completionId === null && entry.doneDate === completion.doneDate);
  const remainingEntries = entries.filter(entry => entry !== revertedEntry);

  if (reminder.kind === 'oneTime') {
    const isStillDone = remainingEntries.some(entry => entry.completionId !== null);
    const completedAt = isStillDone ? reminder.completedAt : null;
    return { ...setDoneEntries(reminder, remainingEntries), completedAt };
  }
  // A date entered in the form overrides the completions that were recorded before it.
  const hasEnteredDate = remainingEntries.some(entry => entry.completionId === null);
  if (hasEnteredDate || !revertedEntry || !latestRemaining) {
    return setDoneEntries(reminder, remainingEntries);
  }
  return setDoneEntries(reminder, [...remainingEntries, createDoneEntry(latestRemaining)]);
}

/** Returns `edited` without the done state that its new kind, rule or `lastDoneAt` invalidates. */
export function resetStaleDoneState(previous: Reminder, edited: Reminder): Reminder {
  const isSameKind = edited.kind === previous.kind;
  if (
    isSameKind &&
    edited.lastDoneAt === previous.lastDoneAt &&
    isEqual(edited.calendarRule, previous.calendarRule)
  ) {
    return edited;
  }
  const completedAt = isSameKind ? edited.completedAt : null;
  return { ...edited, doneEntries: [], completedThrough: null, completedAt };
}
