import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { getFirstOccurrenceFrom } from './calendarRule';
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
  const uniqueEntries = uniqBy(entries, 'completionId');
  return {
    ...reminder,
    doneEntries: sortBy(uniqueEntries, 'doneDate').slice(-MAX_DONE_ENTRY_COUNT),
    lastDoneAt: max(uniqueEntries.map(entry => entry.doneDate)) ?? null,
    completedThrough: max(uniqueEntries.map(entry => entry.occurrenceDate)) ?? null,
  };
}

/** Removing any of the entries that share a `doneDate` reopens the latest of their occurrences. */
function removeDoneEntry(entries: DoneEntry[], removedEntry: DoneEntry): DoneEntry[] {
  const { doneDate, occurrenceDate } = removedEntry;
  const sameDateEntries = entries.filter(entry => entry.doneDate === doneDate);
  const latestEntry = maxBy(sameDateEntries, 'occurrenceDate');
  return entries
    .filter(entry => entry !== removedEntry)
    .map(entry => (entry === latestEntry ? { ...entry, occurrenceDate } : entry));
}

/**
 * Returns the calendar occurrence that a Done on `doneDate` completes. A date before `lastDoneAt`
 * or before the reminder's creation only adds to the history, and completes none.
 */
export function getCompletedOccurrence(
  reminder: Reminder,
  doneDate: CalendarDate,
  timeZone: TimeZone,
): CalendarDate | null {
  const isBeforeLastDone = reminder.lastDoneAt !== null && doneDate < reminder.lastDoneAt;
  const isBeforeCreation = doneDate < timeZone.getDate(reminder.createdAt);
  if (reminder.calendarRule === null || isBeforeLastDone || isBeforeCreation) {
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
  const remainingEntries = revertedEntry ? removeDoneEntry(entries, revertedEntry) : entries;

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

/** Returns true when `completedThrough` is the first occurrence of the rule after `lastDoneAt`. */
function isNextOccurrenceDone({ calendarRule, lastDoneAt, completedThrough }: Reminder): boolean {
  return (
    calendarRule !== null &&
    lastDoneAt !== null &&
    getFirstOccurrenceFrom(calendarRule, addDays(lastDoneAt, 1)) === completedThrough
  );
}

/** Returns `edited` without the done state that its new schedule or `lastDoneAt` invalidates. */
export function resetStaleDoneState(previous: Reminder, edited: Reminder): Reminder {
  // A change of kind also changes dueAt.
  const isSameDueAt = edited.dueAt === previous.dueAt;
  if (
    isSameDueAt &&
    edited.lastDoneAt === previous.lastDoneAt &&
    isEqual(edited.calendarRule, previous.calendarRule)
  ) {
    return edited;
  }
  const completedAt = isSameDueAt ? edited.completedAt : null;
  const completedThrough = isNextOccurrenceDone(edited) ? edited.completedThrough : null;
  return { ...edited, doneEntries: [], completedThrough, completedAt };
}
