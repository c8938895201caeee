export const APP_LINK_PREFIX = 'navreme://';

/** Opens Home with the free-text field focused. */
export const ADD_LINK = `${APP_LINK_PREFIX}add`;

/** Returns the link that opens the detail of the item with `itemId`. */
export function getItemLink(itemId: string): string {
  return `${APP_LINK_PREFIX}item/${encodeURIComponent(itemId)}`;
}
