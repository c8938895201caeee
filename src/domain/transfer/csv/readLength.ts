import {
  addDays,
  addToDate,
  type CalendarDate,
  type CalendarUnit,
  countDaysBetween,
} from '../../dates/calendarDate';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../../dates/durations';
import {
  getExpiryDate,
  getLengthBetween,
  isValidWarrantyLength,
  type WarrantyLength,
} from '../../items/warranty';
import { foldText } from '../../text/foldText';
import type { ImportContext } from '../parsedFile';
import { type Cell, type Cells, RowError } from './cells';
import { readDate } from './dateCells';
import { DURATION_UNITS, parseDuration, parseUnit } from './durationCells';

/** Spreadsheet formulas often end a warranty a day early, or count 365 days a year. */
const EXPIRY_TOLERANCE_DAYS = 3;

const LIFETIME_PATTERN = /^(lifetime|dozivotn[ao])( warranty| garancija)?$/;
const TRUE_PATTERN = /^(true|t|yes|y|1|x|da|tacno)$/;
const FALSE_PATTERN = /^(false|f|no|n|0|ne|netacno)$/;

interface LengthPart {
  cell: Cell;
  count: number;
  unit: CalendarUnit;
}

export function readIsLifetime(cells: Cells): boolean {
  if (cells.isLifetime && !FALSE_PATTERN.test(foldText(cells.isLifetime.text))) {
    if (!TRUE_PATTERN.test(foldText(cells.isLifetime.text))) {
      throw new RowError('invalidValue', cells.isLifetime);
    }
    return true;
  }
  return [cells.duration, cells.years, cells.months, cells.expiryDate].some(
    cell => cell && LIFETIME_PATTERN.test(foldText(cell.text)),
  );
}

function readLengthPart(cell: Cell, columnUnit: CalendarUnit | undefined): LengthPart {
  const duration = parseDuration(cell.text);
  if (!duration) {
    throw new RowError('invalidLength', cell);
  }
  const unit = duration.unit ?? columnUnit;
  if (!unit) {
    throw new RowError('missingUnit', cell);
  }
  return { cell, count: duration.count, unit };
}

/** Returns the non-zero parts of the length: one per unit column, or else the duration column. */
function readLengthParts(cells: Cells): LengthPart[] {
  const parts = DURATION_UNITS.flatMap(unit => {
    const cell = cells[unit];
    return cell ? [readLengthPart(cell, unit)] : [];
  });
  if (parts.length === 0 && cells.duration) {
    parts.push(readLengthPart(cells.duration, cells.unit && parseUnit(cells.unit.text)));
  }
  return parts.filter(part => part.count > 0);
}

function sumLengthParts(parts: LengthPart[], purchaseDate: CalendarDate): WarrantyLength | null {
  const counts = { years: 0, months: 0, weeks: 0, days: 0 };
  for (const { unit, count } of parts) {
    counts[unit] += count;
  }
  const monthCount = counts.years * MONTHS_PER_YEAR + counts.months;
  const dayCount = counts.weeks * DAYS_PER_WEEK + counts.days;
  // "2" years beside "24" months may be one length written twice.
  const isRestated = counts.years > 0 && counts.years * MONTHS_PER_YEAR === counts.months;
  if (isRestated || !Number.isInteger(monthCount) || !Number.isInteger(dayCount)) {
    return null;
  }
  if (monthCount === 0) {
    return { lengthValue: dayCount, lengthUnit: 'days' };
  }
  if (dayCount > 0) {
    const expiryDate = addDays(addToDate(purchaseDate, monthCount, 'months'), dayCount);
    return getLengthBetween(purchaseDate, expiryDate);
  }
  return counts.months === 0 && Number.isInteger(counts.years)
    ? { lengthValue: counts.years, lengthUnit: 'years' }
    : { lengthValue: monthCount, lengthUnit: 'months' };
}

function readStatedLength(cells: Cells, purchaseDate: CalendarDate): WarrantyLength | null {
  const parts = readLengthParts(cells);
  if (parts.length === 0) {
    return null;
  }
  const length = sumLengthParts(parts, purchaseDate);
  if (!length || !isValidWarrantyLength(length)) {
    throw new RowError(parts.length > 1 ? 'conflictingLengths' : 'invalidLength', parts[0]?.cell);
  }
  return length;
}

/** Reads the warranty's length from its length columns, its expiry date, or both when they agree. */
export function readLength(
  cells: Cells,
  purchaseDate: CalendarDate,
  context: ImportContext,
): WarrantyLength {
  const statedLength = readStatedLength(cells, purchaseDate);
  if (!cells.expiryDate) {
    if (!statedLength) {
      throw new RowError('missingLength');
    }
    return statedLength;
  }
  const expiryDate = readDate(cells.expiryDate, context);
  if (statedLength) {
    const gapDays = countDaysBetween(getExpiryDate({ ...statedLength, purchaseDate }), expiryDate);
    if (gapDays === 0) {
      return statedLength;
    }
    if (Math.abs(gapDays) > EXPIRY_TOLERANCE_DAYS) {
      throw new RowError('conflictingExpiry', cells.expiryDate);
    }
  }
  const length = getLengthBetween(purchaseDate, expiryDate);
  if (!isValidWarrantyLength(length)) {
    throw new RowError('invalidExpiry', cells.expiryDate);
  }
  return length;
}
