import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { DAY_MS } from '../dates/durations';
import { timestampSchema } from '../items/recordMetadata';
import type { ItemSummary } from '../items/status';
import { getCycleKey } from './cycle';
import type { NotificationEvent } from './notificationEvent';

/** An entry outlives its cycle, because undoing a Done or a snooze restores that cycle. */
const MIN_RETENTION_MS = 60 * DAY_MS;

/**
 * The phone's counterpart of NotificationLog: the `fireAt` of each scheduled morning event, by
 * event id. An entry in the past has fired; iOS reports no delivery to an app in the background.
 */
export const morningLogSchema = z.record(z.string(), timestampSchema);

export type MorningLog = z.infer<typeof morningLogSchema>;

export function hasEventFired(log: MorningLog, eventId: string, now: number): boolean {
  return (log[eventId] ?? Infinity) <= now;
}

/** Returns the fired entries of `log` that still matter, plus the entries of `scheduledEvents`. */
export function updateMorningLog(
  log: MorningLog,
  scheduledEvents: NotificationEvent[],
  summaries: ItemSummary[],
  now: number,
): MorningLog {
  const cycleKeys = new Set(summaries.filter(({ status }) => status !== 'ok').map(getCycleKey));
  const firedEntries = pickBy(log, (fireAt, eventId) => {
    const cycleKey = eventId.slice(0, eventId.lastIndexOf('_'));
    return fireAt <= now && (cycleKeys.has(cycleKey) || now - fireAt < MIN_RETENTION_MS);
  });
  const scheduledEntries = scheduledEvents
    .filter(event => event.kind !== 'exactTime')
    .map(event => [event.id, event.fireAt]);
  return { ...firedEntries, ...Object.fromEntries(scheduledEntries) };
}
