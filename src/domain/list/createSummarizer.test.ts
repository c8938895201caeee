import fc from 'fast-check';
import xor from 'lodash/xor';
import {
  buildItemsInEveryStatus,
  STATUS_CONTEXT,
  summarizeItems,
} from '../../../tests/support/summaries';
import { deviceTimeZone } from '../dates/timeZone';
import { createSummarizer } from './createSummarizer';
import { SORT_ORDERS, sortSummaries } from './sortSummaries';

// Two items of each status make ties in every order.
const allItems = [...buildItemsInEveryStatus(), ...buildItemsInEveryStatus()];

describe('createSummarizer', () => {
  it.each(SORT_ORDERS)('equals a full sort by %s after any additions and removals', sortOrder => {
    fc.assert(
      fc.property(fc.array(fc.subarray(allItems, { maxLength: 3 })), changes => {
        const getSummaries = createSummarizer(STATUS_CONTEXT, sortOrder);
        let items = [];
        for (const toggledItems of changes) {
          items = xor(items, toggledItems);

          expect(getSummaries(items)).toEqual(
            sortSummaries(summarizeItems(items), sortOrder, deviceTimeZone),
          );
        }
      }),
      { seed: 1 },
    );
  });
});
