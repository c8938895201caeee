import memoize from 'lodash/memoize';
import type { Item } from '../items/item';
import type { ItemSummary } from '../items/status';
import { foldText } from '../text/foldText';

const TERM_PATTERN = /[^\s-]+/g;

const getSearchText = memoize((item: Item): string => {
  const fields =
    item.type === 'reminder'
      ? [item.name, item.notes]
      : [item.product, item.store, item.serialNumber, item.notes];
  // Without its hyphens, "WM-4471" also matches the query "wm4471".
  return foldText(fields.join(' ')).replaceAll('-', '');
});

const getSearchIndex = memoize((summaries: ItemSummary[]) =>
  summaries.map(summary => ({ summary, text: getSearchText(summary.item) })),
);

// Items and lists are immutable, and weak keys release the text of their replaced versions.
getSearchText.cache = new WeakMap();
getSearchIndex.cache = new WeakMap();

/**
 * Returns the summaries whose name, store, serial number and notes together contain every word of
 * `query`, ignoring case, diacritics and script.
 */
export function searchSummaries(summaries: ItemSummary[], query: string): ItemSummary[] {
  const terms = foldText(query).match(TERM_PATTERN);
  if (terms === null) {
    return summaries;
  }
  return getSearchIndex(summaries)
    .filter(({ text }) => terms.every(term => text.includes(term)))
    .map(({ summary }) => summary);
}
