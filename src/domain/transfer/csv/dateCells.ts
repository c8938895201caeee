import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../../dates/calendarDate';
import { timestampSchema } from '../../items/recordMetadata';
import { foldText } from '../../text/foldText';
import type { DateOrder, ImportContext } from '../parsedFile';
import { type Cell, RowError, validateCell } from './cells';

export const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

const MIN_DATE = '1900-01-01';

/** The first three letters of each month in English and Serbian. */
// prettier-ignore
const MONTH_PATTERNS = [
  /^jan/, /^feb/, /^mar/, /^apr/, /^ma[yj]/, /^jun/,
  /^jul/, /^a[uv]g/, /^sep/, /^o[ck]t/, /^nov/, /^dec/,
];

const TIME_SUFFIX_PATTERN = /(t|,?\s)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
/** Serbian writes "godine", "god." or "g." after the year. */
const YEAR_SUFFIX_PATTERN = /g(od(ine)?)?\.?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})\.?$/;
const DOTTED_PATTERN = /^(\d{1,2})\.\s?(\d{1,2})\.\s?(\d{4}|\d\d)\.?$/;
const DAY_MONTH_NAME_PATTERN =
  /^(\d{1,2})(?:\.|st|nd|rd|th)?[\s/-]?([a-z]{3,})[.,]?[\s/-](\d{4}|\d\d)\.?$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})\.?\s(\d{1,2})(?:st|nd|rd|th)?,?\s(\d{4})$/;
/** With hyphens the year needs four digits, because 26-03-05 could also start with the year. */
const UNORDERED_PATTERN = /^(\d{1,2})[/-](\d{1,2})(?:\/|-(?=\d{4}))(\d{4}|\d\d)$/;
const UNORDERED_START_PATTERN = /^\d{1,2}[/-]\d/;

const isoTimestampSchema = z.iso.datetime({ offset: true, local: true });

function buildDate(year = '', month = '', day = ''): CalendarDate | null {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date >= MIN_DATE && calendarDateSchema.safeParse(date).success ? date : null;
}

function getMonthNumber(monthName = ''): string {
  return String(MONTH_PATTERNS.findIndex(pattern => pattern.test(monthName)) + 1);
}

/** Returns the date in `text`, or null. `order` applies only to forms such as 05/03/2026. */
export function parseDate(text: string, order: DateOrder): CalendarDate | null {
  const dateText = foldText(text)
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(YEAR_SUFFIX_PATTERN, '')
    .trim();
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dotted = DOTTED_PATTERN.exec(dateText);
  if (dotted) {
    return buildDate(dotted[3], dotted[2], dotted[1]);
  }
  const unordered = UNORDERED_PATTERN.exec(dateText);
  if (unordered) {
    const [, first, second, year] = unordered;
    return order === 'dayFirst' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  const dayMonth = DAY_MONTH_NAME_PATTERN.exec(dateText);
  if (dayMonth) {
    return buildDate(dayMonth[3], getMonthNumber(dayMonth[2]), dayMonth[1]);
  }
  const monthDay = MONTH_NAME_DAY_PATTERN.exec(dateText);
  return monthDay && buildDate(monthDay[3], getMonthNumber(monthDay[1]), monthDay[2]);
}

/** Returns the orders in which a form such as 05/03/2026 is a date; none for any other form. */
function getValidOrders(text: string): DateOrder[] {
  return UNORDERED_START_PATTERN.test(text)
    ? DATE_ORDERS.filter(order => parseDate(text, order))
    : [];
}

export function isAmbiguousDate(text: string): boolean {
  return (
    getValidOrders(text).length > 1 && parseDate(text, 'dayFirst') !== parseDate(text, 'monthFirst')
  );
}

/** Returns the order that `text` proves, as 25/03/2026 proves `dayFirst`. */
export function findDateOrder(text: string): DateOrder | undefined {
  const validOrders = getValidOrders(text);
  return validOrders.length === 1 ? validOrders[0] : undefined;
}

export function readDate(cell: Cell, { notation }: ImportContext): CalendarDate {
  const order = findDateOrder(cell.text) ?? notation.dateOrder;
  if (!order && isAmbiguousDate(cell.text)) {
    throw new RowError('ambiguousDate', cell);
  }
  const date = parseDate(cell.text, order ?? 'dayFirst');
  if (date === null) {
    throw new RowError('invalidDate', cell);
  }
  return date;
}

export function readPastDate(cell: Cell, context: ImportContext): CalendarDate {
  const date = readDate(cell, context);
  if (date > context.today) {
    throw new RowError('futureDate', cell);
  }
  return date;
}

/** Reads an ISO 8601 date and time; without an offset, it is the device's local time. */
export function readTimestamp(cell: Cell): number {
  const text = validateCell(cell, isoTimestampSchema, cell.text.replace(' ', 'T'), 'invalidTime');
  return validateCell(cell, timestampSchema, Date.parse(text), 'invalidTime');
}
