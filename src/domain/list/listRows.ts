import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { ItemSummary } from '../items/status';
import { isLongExpired } from '../items/warrantyCountdown';

const SECTION_IDS = ['overdue', 'upcoming', 'later', 'expired'] as const;

export interface SectionHeader {
  sectionId: (typeof SECTION_IDS)[number];
  itemCount: number;
}

export type ListRow = SectionHeader | ItemSummary;

export function isSectionHeader(row: ListRow): row is SectionHeader {
  return 'sectionId' in row;
}

export function getRowKey(row: ListRow): string {
  return isSectionHeader(row) ? `section/${row.sectionId}` : row.item.id;
}

function getSectionId(summary: ItemSummary, urgentDays: number): SectionHeader['sectionId'] {
  if (summary.daysLeft < 0) {
    return isLongExpired(summary) ? 'expired' : 'overdue';
  }
  return summary.daysLeft <= urgentDays ? 'upcoming' : 'later';
}

/** Returns `summaries`, which must be in urgency order, with a header before each section. */
export function insertSectionHeaders(summaries: ItemSummary[], urgentDays: number): ListRow[] {
  const [firstSummary] = summaries;
  if (!firstSummary) {
    return [];
  }
  const itemCount = sortedLastIndexBy(summaries, firstSummary, summary =>
    SECTION_IDS.indexOf(getSectionId(summary, urgentDays)),
  );
  const rows: ListRow[] = [{ sectionId: getSectionId(firstSummary, urgentDays), itemCount }];
  return rows.concat(
    summaries.slice(0, itemCount),
    insertSectionHeaders(summaries.slice(itemCount), urgentDays),
  );
}
