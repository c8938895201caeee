import sortBy from 'lodash/sortBy';
import type { ItemSummary } from '../items/status';
import { getCycleKey } from './cycle';
import { isOverdueSummaryEnabled } from './notificationSwitches';
import type { Morning } from './morning';
import { getStage, type NotificationContext, type Stage } from './stage';

export interface ItemEvent {
  kind: Stage | 'exactTime';
  /** `{cycleKey}_{kind}` */
  id: string;
  fireAt: number;
  /** The item on the local date of `fireAt`. */
  summary: ItemSummary;
}

interface OverdueSummaryEvent {
  kind: 'overdueSummary';
  /** `{date}_overdueSummary` */
  id: string;
  fireAt: number;
  /** Most overdue first. */
  summaries: ItemSummary[];
}

/** A notification before translation. */
export type NotificationEvent = ItemEvent | OverdueSummaryEvent;

export function createItemEvent(
  summary: ItemSummary,
  kind: ItemEvent['kind'],
  fireAt: number,
): ItemEvent {
  return { kind, id: `${getCycleKey(summary)}_${kind}`, fireAt, summary };
}

/**
 * Returns the events of `morning`, including those that an earlier morning sent. The server and the
 * phone both use it. `summaries` are the items on `morning.date`.
 */
export function getMorningEvents(
  summaries: ItemSummary[],
  morning: Morning,
  context: NotificationContext,
): NotificationEvent[] {
  const events = summaries.flatMap((summary): NotificationEvent[] => {
    const stage = getStage(summary, morning, context);
    return stage ? [createItemEvent(summary, stage, morning.timestamp)] : [];
  });
  const overdueSummaries = summaries.filter(
    ({ item, status }) => status === 'overdue' && item.createdAt <= morning.timestamp,
  );
  if (isOverdueSummaryEnabled(context.settings) && overdueSummaries.length > 0) {
    events.push({
      kind: 'overdueSummary',
      id: `${morning.date}_overdueSummary`,
      fireAt: morning.timestamp,
      summaries: sortBy(overdueSummaries, 'daysLeft'),
    });
  }
  return events;
}
