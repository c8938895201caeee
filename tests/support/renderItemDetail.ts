import type { Item } from '../../src/domain/items/item';
import type { TestStoreOptions } from './createTestStore';
import { renderScreen } from './renderScreen';

/** Renders the detail of `item`, which is the account's only item. */
export function renderItemDetail(item: Item, options: TestStoreOptions = {}) {
  return renderScreen('ItemDetail', { ...options, params: { itemId: item.id }, items: [item] });
}
