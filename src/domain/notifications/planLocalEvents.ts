import sortBy from 'lodash/sortBy';
import { addDays, countDaysBetween } from '../dates/calendarDate';
import { getDueTimestamp } from '../items/dueDate';
import { advanceSummary, getUrgentDays, type ItemSummary } from '../items/status';
import type { RecordsById } from '../records/syncedRecord';
import type { Settings } from '../settings/settings';
import { createCycle, getCycleStatus } from './cycle';
import { getMorning, getNextMorning, type Morning } from './morning';
import { hasEventFired, type MorningLog } from './morningLog';
import { createItemEvent, getMorningEvents, type NotificationEvent } from './notificationEvent';
import { isNotificationEnabled, isOverdueSummaryEnabled } from './notificationSwitches';
import type { NotificationContext } from './stage';

/** Android keeps 50 pending triggers and iOS 64. */
const MAX_TRIGGER_COUNT = 50;

interface PlanContext extends NotificationContext {
  now: number;
  log: MorningLog;
  /** When true, the server sends the morning events of the cycles in `serverRecords`. */
  isPushRegistered: boolean;
  serverRecords: RecordsById;
}

/** Returns the first day after `dayIndex` that can have a new event. Today has index 0. */
function findNextDayIndex(summaries: ItemSummary[], dayIndex: number, settings: Settings): number {
  const hasDailySummary = isOverdueSummaryEnabled(settings);
  let dayCount = Infinity;
  for (const summary of summaries) {
    const daysLeft = summary.daysLeft - dayIndex;
    const urgentDays = getUrgentDays(summary.item, settings.urgentDays);
    if (daysLeft > 0) {
      dayCount = Math.min(dayCount, daysLeft > urgentDays ? daysLeft - urgentDays : daysLeft);
    } else if (daysLeft === 0 || (hasDailySummary && summary.item.type === 'reminder')) {
      return dayIndex + 1;
    }
  }
  return dayIndex + dayCount;
}

/** When `notifyHour` moves to an hour that has passed, today's pending events keep their time. */
function getFirstMorning({ now, log, settings, timeZone }: PlanContext): Morning {
  const today = timeZone.getDate(now);
  const nextMorning = getNextMorning(now, settings.notifyHour, timeZone);
  const [pendingFireAt] = sortBy(Object.values(log).filter(fireAt => fireAt > now));
  if (nextMorning.date > today && pendingFireAt && timeZone.getDate(pendingFireAt) === today) {
    return { date: today, timestamp: pendingFireAt };
  }
  return nextMorning;
}

function planMorningEvents(summaries: ItemSummary[], context: PlanContext): NotificationEvent[] {
  const { now, log, settings, timeZone } = context;
  const today = timeZone.getDate(now);
  const eventsById = new Map<string, NotificationEvent>();
  let morning = getFirstMorning(context);

  while (eventsById.size < MAX_TRIGGER_COUNT) {
    const dayIndex = countDaysBetween(today, morning.date);
    const nearSummaries = summaries
      .filter(
        ({ item, daysLeft }) => daysLeft - dayIndex <= getUrgentDays(item, settings.urgentDays),
      )
      .map(summary => advanceSummary(summary, dayIndex, settings.urgentDays));
    for (const event of getMorningEvents(nearSummaries, morning, context)) {
      if (!eventsById.has(event.id) && !hasEventFired(log, event.id, now)) {
        eventsById.set(event.id, event);
      }
    }
    const nextDayIndex = findNextDayIndex(summaries, dayIndex, settings);
    if (nextDayIndex === Infinity) {
      break;
    }
    morning = getMorning(addDays(today, nextDayIndex), settings.notifyHour, timeZone);
  }
  return [...eventsById.values()];
}

/** Plans the stages that the server cannot push, because their cycle exists only in a PendingOp. */
function planUnsyncedEvents(summaries: ItemSummary[], context: PlanContext): NotificationEvent[] {
  const { serverRecords, settings, timeZone } = context;
  const unsyncedSummaries = summaries.filter(
    summary =>
      getCycleStatus(createCycle(summary), serverRecords.get(summary.item.id), timeZone) !==
      'current',
  );
  return planMorningEvents(unsyncedSummaries, {
    ...context,
    settings: { ...settings, notifyOverdueSummary: false },
  });
}

function planExactTimeEvents(
  summaries: ItemSummary[],
  { now, settings, timeZone }: PlanContext,
): NotificationEvent[] {
  const candidates: { summary: ItemSummary; fireAt: number }[] = [];
  for (const summary of summaries) {
    const { item } = summary;
    if (item.type === 'reminder' && item.kind === 'oneTime') {
      candidates.push({ summary, fireAt: getDueTimestamp(item, timeZone) });
    }
  }
  return sortBy(candidates, 'fireAt')
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_TRIGGER_COUNT)
    .map(({ summary, fireAt }) =>
      createItemEvent(
        advanceSummary(summary, summary.daysLeft, settings.urgentDays),
        'exactTime',
        fireAt,
      ),
    );
}

/** `urgent` and `overdue` last for days, so one that exceeds the limit fires on a later morning. */
function isDeferrable({ kind }: NotificationEvent): boolean {
  return kind === 'urgent' || kind === 'overdue';
}

/** Returns the soonest events that the phone must schedule. `summaries` are the items today. */
export function planLocalEvents(
  summaries: ItemSummary[],
  context: PlanContext,
): NotificationEvent[] {
  const activeSummaries = summaries.filter(
    ({ item, status }) => status !== 'done' && isNotificationEnabled(item.type, context.settings),
  );
  const events = [
    ...planExactTimeEvents(activeSummaries, context),
    ...(context.isPushRegistered
      ? planUnsyncedEvents(activeSummaries, context)
      : planMorningEvents(activeSummaries, context)),
  ];
  return sortBy(events, ['fireAt', isDeferrable]).slice(0, MAX_TRIGGER_COUNT);
}
