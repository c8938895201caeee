import { MAX_ITEM_COUNT } from './limits';

/** Thrown when a create or an import would take the account past `MAX_ITEM_COUNT`. */
export class ItemLimitError extends Error {
  constructor(itemCount: number) {
    super(`itemCount must be at most ${MAX_ITEM_COUNT}, received ${itemCount}`);
    this.name = 'ItemLimitError';
  }
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new ItemLimitError(itemCount);
  }
}
