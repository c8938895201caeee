import range from 'lodash/range';
import { getItemLink } from '../../constants/appLinks';
import { addDays } from '../dates/calendarDate';
import { getItemName } from '../items/item';
import { advanceSummary, type ItemSummary, type StatusContext } from '../items/status';
import { isInactive } from '../list/sortSummaries';
import { MAX_WIDGET_ROW_COUNT, type WidgetEntry, type WidgetTimeline } from './widgetEntry';

/** The number of days for which the iOS widget stays correct without the app being opened. */
const TIMELINE_DAY_COUNT = 60;

interface WidgetContext extends StatusContext {
  addLabel: string;
  emptyMessage: string;
  outdatedMessage: string;
  formatStatus(summary: ItemSummary): string;
}

/** Returns the first active items of `sortedSummaries` as they will be in `dayOffset` days. */
function getMostUrgentSummaries(
  sortedSummaries: ItemSummary[],
  dayOffset: number,
  urgentDays: number,
): ItemSummary[] {
  const summaries: ItemSummary[] = [];
  for (const currentSummary of sortedSummaries) {
    const summary = advanceSummary(currentSummary, dayOffset, urgentDays);
    if (!isInactive(summary)) {
      summaries.push(summary);
    }
    if (summaries.length === MAX_WIDGET_ROW_COUNT) {
      break;
    }
  }
  return summaries;
}

function createEntry(
  sortedSummaries: ItemSummary[],
  dayOffset: number,
  context: WidgetContext,
): WidgetEntry {
  const summaries = getMostUrgentSummaries(sortedSummaries, dayOffset, context.urgentDays);
  return {
    startsAt: context.timeZone.getTimestamp(addDays(context.today, dayOffset), '00:00'),
    rows: summaries.map(summary => ({
      url: getItemLink(summary.item.id),
      name: getItemName(summary.item),
      statusLabel: context.formatStatus(summary),
      color: summary.color,
    })),
    message: summaries.length === 0 ? context.emptyMessage : null,
    addLabel: context.addLabel,
  };
}

/**
 * Returns one entry per day from `context.today`, each starting at local midnight, and a last one
 * with `outdatedMessage`. `sortedSummaries` must be in today's urgency order: as days pass, items
 * keep that order and only drop out of it.
 */
export function getWidgetTimeline(
  sortedSummaries: ItemSummary[],
  context: WidgetContext,
): WidgetTimeline {
  return [
    createEntry(sortedSummaries, 0, context),
    ...range(1, TIMELINE_DAY_COUNT).map(dayOffset =>
      createEntry(sortedSummaries, dayOffset, context),
    ),
    { ...createEntry([], TIMELINE_DAY_COUNT, context), message: context.outdatedMessage },
  ];
}
