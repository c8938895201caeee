import type { Item } from '../items/item';
import type { ItemSummary } from '../items/status';
import { foldText } from '../text/foldText';

const TERM_PATTERN = /[^\s-]+/g;

// Items are immutable, so the text of each version is folded once.
const searchTextCache = new WeakMap<Item, string>();

function buildSearchText(item: Item): string {
  const fields =
    item.type === 'reminder'
      ? [item.name, item.notes]
      : [item.product, item.store, item.serialNumber, item.notes];
  // Without its hyphens, "WM-4471" also matches the query "wm4471".
  return foldText(fields.join(' ')).replaceAll('-', '');
}

function getSearchText(item: Item): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = buildSearchText(item);
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

/**
 * Returns the summaries whose name, store, serial number and notes together contain every word of
 * `query`, ignoring case, diacritics and script.
 */
export function searchSummaries(summaries: ItemSummary[], query: string): ItemSummary[] {
  const terms: string[] = foldText(query).match(TERM_PATTERN) ?? [];
  return terms.reduce(
    (matches, term) => matches.filter(({ item }) => getSearchText(item).includes(term)),
    summaries,
  );
}
