import type { ItemSummary } from '../items/status';

export const LIST_FILTERS = [
  'all',
  'reminders',
  'warranties',
  'urgent',
  'expired',
  'done',
] as const;

export type ListFilter = (typeof LIST_FILTERS)[number];

const PREDICATES: Record<ListFilter, (summary: ItemSummary) => boolean> = {
  all: ({ status }) => status !== 'done',
  reminders: ({ item, status }) => item.type === 'reminder' && status !== 'done',
  warranties: ({ item }) => item.type === 'warranty',
  urgent: ({ status }) => status === 'urgent' || status === 'overdue',
  expired: ({ status }) => status === 'expired',
  done: ({ status }) => status === 'done',
};

export function filterSummaries(summaries: ItemSummary[], filter: ListFilter): ItemSummary[] {
  return summaries.filter(PREDICATES[filter]);
}
