import { MAX_ITEM_COUNT } from '../items/limits';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Above `MAX_ITEM_COUNT`, because a file may also hold rows that are rejected. */
export const MAX_IMPORT_ROW_COUNT = 2 * MAX_ITEM_COUNT;
