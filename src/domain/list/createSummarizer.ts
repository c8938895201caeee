import type { Item } from '../items/item';
import { type ItemSummary, type StatusContext, summarizeItem } from '../items/status';
import { insertSummary, type SortOrder, sortSummaries } from './sortSummaries';

/** Compares by identity. Most items keep their index, so only the others need a lookup. */
function diffItems(
  previousItems: Item[],
  items: Item[],
): { addedItems: Item[]; removedItems: Set<Item> } {
  const removedItems = new Set(previousItems.filter((item, index) => item !== items[index]));
  const addedItems = items.filter(
    (item, index) => item !== previousItems[index] && !removedItems.delete(item),
  );
  return { addedItems, removedItems };
}

/**
 * Returns a function from items to their sorted summaries. It computes a summary only for an item
 * that its previous call did not receive; the others keep their identity and are already in order.
 */
export function createSummarizer(
  context: StatusContext,
  sortOrder: SortOrder,
): (items: Item[]) => ItemSummary[] {
  let previousItems: Item[] = [];
  let summaries: ItemSummary[] = [];
  return items => {
    const { addedItems, removedItems } = diffItems(previousItems, items);
    previousItems = items;
    const reusedSummaries = summaries.filter(({ item }) => !removedItems.has(item));
    const newSummaries = addedItems.map(item => summarizeItem(item, context));
    const [newSummary] = newSummaries;
    summaries =
      newSummary && newSummaries.length === 1
        ? insertSummary(reusedSummaries, newSummary, sortOrder, context.timeZone)
        : sortSummaries(reusedSummaries.concat(newSummaries), sortOrder, context.timeZone);
    return summaries;
  };
}
