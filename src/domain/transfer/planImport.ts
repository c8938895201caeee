import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import type { Item } from '../items/item';
import { MAX_ITEM_COUNT } from '../items/limits';
import { isItem, type SyncedRecord } from '../records/syncedRecord';
import { foldText } from '../text/foldText';
import {
  type AcceptedRow,
  isRejectedRow,
  type ParsedFile,
  type RejectedRow,
  UNASSIGNED_ID,
} from './parsedFile';

interface Account {
  items: Item[];
  /** Also returns tombstones. */
  getRecord: (id: string) => SyncedRecord | undefined;
}

export interface ImportPlan extends Omit<ParsedFile, 'rows'> {
  newRows: AcceptedRow[];
  existingRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  /** The number of `newRows` that do not fit under `MAX_ITEM_COUNT`. */
  excessCount: number;
}

/**
 * Ids are deterministic, so every import of a row, on any phone, addresses the same record. They
 * protect nothing, and without a JIT compiler MD5 is three times as fast as SHA-256.
 */
function deriveId(seed: string): string {
  return bytesToHex(md5(utf8ToBytes(seed)));
}

/** Returns a key that is equal for two entries of the same purchase or the same reminder. */
function getContentKey(item: Item): string {
  const values =
    item.type === 'warranty'
      ? [item.product, item.purchaseDate, item.store, item.serialNumber]
      : [item.name, item.intervalDays, item.calendarRule?.startDate, item.dueAt];
  return foldText(JSON.stringify([item.type, ...values]));
}

/** A deleted id cannot be used again, so each deletion moves the item to the next derived id. */
function skipDeletedIds(id: string, account: Account): string {
  const record = account.getRecord(id);
  return record === undefined || isItem(record) ? id : skipDeletedIds(deriveId(id), account);
}

function replaceId(row: AcceptedRow, id: string): AcceptedRow {
  const { item } = row;
  if (item.id === id) {
    return row;
  }
  if (item.type === 'warranty') {
    return { ...row, item: { ...item, id } };
  }
  const getCompletionId = (fileId: string): string => deriveId(`${id}/${fileId}`);
  const doneEntries = item.doneEntries.map(entry => ({
    ...entry,
    completionId: entry.completionId && getCompletionId(entry.completionId),
  }));
  const completions = row.completions.map(completion => ({
    ...completion,
    id: getCompletionId(completion.id),
    reminderId: id,
  }));
  return { ...row, item: { ...item, id, doneEntries }, completions };
}

/** A row without a unique id is identified by its content and its number among equal rows. */
function assignIds(rows: AcceptedRow[], account: Account): AcceptedRow[] {
  const rowCountsById = countBy(rows, row => row.item.id);
  const occurrenceCounts = new Map<string, number>();

  function getInitialId(item: Item): string {
    if (item.id !== UNASSIGNED_ID && rowCountsById[item.id] === 1) {
      return item.id;
    }
    const contentKey = getContentKey(item);
    const occurrenceCount = (occurrenceCounts.get(contentKey) ?? 0) + 1;
    occurrenceCounts.set(contentKey, occurrenceCount);
    return deriveId(`${contentKey}/${occurrenceCount}`);
  }

  return rows.map(row => replaceId(row, skipDeletedIds(getInitialId(row.item), account)));
}

/** Returns the rows that `account` holds. Each item matches one row: by id, or else by content. */
function findExistingRows(rows: AcceptedRow[], account: Account): Set<AcceptedRow> {
  const [matchedRows, otherRows] = partition(rows, row => account.getRecord(row.item.id));
  const matchedIds = new Set(matchedRows.map(row => row.item.id));
  const unmatchedItems = account.items.filter(item => !matchedIds.has(item.id));
  const unmatchedCounts = countBy(unmatchedItems, getContentKey);
  const existingRows = new Set(matchedRows);

  for (const row of otherRows) {
    const contentKey = getContentKey(row.item);
    const unmatchedCount = unmatchedCounts[contentKey] ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCounts[contentKey] = unmatchedCount - 1;
      existingRows.add(row);
    }
  }
  return existingRows;
}

/** Decides what importing a file adds to `account`. An existing item is never changed. */
export function planImport({ rows, ...fileDetails }: ParsedFile, account: Account): ImportPlan {
  const [rejectedRows, acceptedRows] = partition(rows, isRejectedRow);
  const identifiedRows = assignIds(acceptedRows, account);
  const existingRowSet = findExistingRows(identifiedRows, account);
  const [existingRows, newRows] = partition(identifiedRows, row => existingRowSet.has(row));
  const freeCount = Math.max(0, MAX_ITEM_COUNT - account.items.length);
  const excessCount = Math.max(0, newRows.length - freeCount);
  return { ...fileDetails, newRows, existingRows, rejectedRows, excessCount };
}
