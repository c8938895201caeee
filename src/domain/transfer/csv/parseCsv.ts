import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { foldText } from '../../text/foldText';
import type { DecimalSeparator, ImportContext, ParsedFile, ParsedRow } from '../parsedFile';
import { type Cells, RowError, shortenText } from './cells';
import { TYPE_LABELS } from './columns';
import { findDateOrder, isAmbiguousDate } from './dateCells';
import { parseTable, type TableRow } from './parseTable';
import { findDecimalSeparator, isAmbiguousAmount, splitPrice } from './priceCells';
import { readReminder } from './readReminder';
import { readWarranty } from './readWarranty';

const DATE_COLUMNS = [
  'purchaseDate',
  'expiryDate',
  'startDate',
  'lastDoneAt',
  'nextDueDate',
  'snoozedUntil',
  'completedThrough',
] as const;

const REMINDER_LABELS = Object.values(TYPE_LABELS.reminder).map(foldText);

function isReminderRow({ type, interval, dueAt }: Cells): boolean {
  return Boolean(interval ?? dueAt) || REMINDER_LABELS.includes(foldText(type?.text ?? ''));
}

function parseRow(
  { rowNumber, cells, hasExtraCells }: TableRow,
  context: ImportContext,
): ParsedRow {
  try {
    if (hasExtraCells) {
      throw new RowError('extraCells');
    }
    return isReminderRow(cells)
      ? { rowNumber, completions: [], item: readReminder(cells, context) }
      : { rowNumber, completions: [], ...readWarranty(cells, context) };
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const name = cells.name ? shortenText(cells.name.text) : null;
    return { rowNumber, name, problem: error.problem };
  }
}

/** Returns the one defined value in `values`, or undefined when they have none or disagree. */
function getUnanimousValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = uniq(compact(values));
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

/** 12,50 proves that 54.990 has thousands, but 12.50 does not prove that it has three decimals. */
function inferDecimalSeparator(amounts: string[]): DecimalSeparator | undefined {
  const separator = getUnanimousValue(amounts.map(findDecimalSeparator));
  const impliesThreeDecimals =
    separator && amounts.some(amount => isAmbiguousAmount(amount) && amount.includes(separator));
  return impliesThreeDecimals ? undefined : separator;
}

/** Parses the app's own CSV export, a warranty spreadsheet, or a Warracker or Homebox export. */
export function parseCsv(text: string, context: ImportContext): ParsedFile {
  const { rows, unreadColumns } = parseTable(text);
  const dates = DATE_COLUMNS.flatMap(column => compact(rows.map(row => row.cells[column]?.text)));
  const amounts = rows.map(({ cells }) => splitPrice(cells.price?.text ?? '').amountText);
  const notation = {
    dateOrder: context.notation.dateOrder ?? getUnanimousValue(dates.map(findDateOrder)),
    decimalSeparator: context.notation.decimalSeparator ?? inferDecimalSeparator(amounts),
  };
  const fileContext = { ...context, notation };
  return {
    rows: rows.map(row => parseRow(row, fileContext)),
    unreadColumns,
    notation,
    ambiguousDate: dates.find(isAmbiguousDate),
    ambiguousAmount: amounts.find(isAmbiguousAmount),
  };
}
