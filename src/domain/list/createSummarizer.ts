import type { Item } from '../items/item';
import { type ItemSummary, type StatusContext, summarizeItem } from '../items/status';
import { insertSummary, type SortOrder, sortSummaries } from './sortSummaries';

/**
 * Returns a function from items to their sorted summaries. It computes a summary only for an item
 * that its previous call did not receive; the others keep their identity and are already in order.
 */
export function createSummarizer(
  context: StatusContext,
  sortOrder: SortOrder,
): (items: Item[]) => ItemSummary[] {
  let summaries: ItemSummary[] = [];
  return items => {
    const unmatchedItems = new Set(items);
    const reusedSummaries = summaries.filter(({ item }) => unmatchedItems.delete(item));
    const newSummaries = Array.from(unmatchedItems, item => summarizeItem(item, context));
    const [newSummary] = newSummaries;
    summaries =
      newSummary && newSummaries.length === 1
        ? insertSummary(reusedSummaries, newSummary, sortOrder, context.timeZone)
        : sortSummaries(reusedSummaries.concat(newSummaries), sortOrder, context.timeZone);
    return summaries;
  };
}
