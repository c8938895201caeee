import type { CalendarDate } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import type { Completion } from '../items/completion';
import type { Item } from '../items/item';

/** The `id` of an item whose file gives it none. `planImport` assigns the real one. */
export const UNASSIGNED_ID = '';

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DecimalSeparator = ',' | '.';

/** How a CSV file writes dates and numbers. A value that needs an absent setting is rejected. */
export interface Notation {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ImportContext {
  userId: string;
  now: number;
  today: CalendarDate;
  timeZone: TimeZone;
  defaultCurrency: string;
  notation: Notation;
}

export interface AcceptedRow {
  /** The row as a spreadsheet numbers it; in JSON, the item's position, starting at 1. */
  rowNumber: number;
  item: Item;
  completions: Completion[];
  /** The file says "lifetime", and the item has the maximum length. */
  isLifetime?: boolean;
  /** The file gives a price without a currency. */
  hasDefaultCurrency?: boolean;
}

export interface RowProblem {
  code:
    | 'extraCells'
    | 'missingName'
    | 'missingPurchaseDate'
    | 'missingLength'
    | 'missingUnit'
    | 'missingSchedule'
    | 'invalidValue'
    | 'invalidField'
    | 'invalidDate'
    | 'invalidTime'
    | 'ambiguousDate'
    | 'futureDate'
    | 'invalidLength'
    | 'conflictingLengths'
    | 'invalidExpiry'
    | 'conflictingExpiry'
    | 'invalidPrice'
    | 'ambiguousPrice'
    | 'invalidCurrency'
    | 'conflictingCurrency'
    | 'roundedSerialNumber'
    | 'tooLong';
  /** The header as the file spells it, or the path of a JSON field. */
  column?: string;
  value?: string;
  limit?: number;
}

export interface RejectedRow {
  rowNumber: number;
  name: string | null;
  problem: RowProblem;
}

export type ParsedRow = AcceptedRow | RejectedRow;

export interface ParsedFile {
  rows: ParsedRow[];
  /** The headers of columns that hold data and are not imported. */
  unreadColumns: string[];
  /** The notation that was applied: the user's choice, or else the one that the file proves. */
  notation: Notation;
  /** The first date and the first amount whose meaning depends on `notation`. */
  ambiguousDate?: string;
  ambiguousAmount?: string;
}

export function isRejectedRow(row: ParsedRow): row is RejectedRow {
  return 'problem' in row;
}
