import { foldText } from '../../text/foldText';
import { type Column, EXPORT_COLUMNS, WARRANTY_HEADERS } from './columns';
import { parseUnit } from './durationCells';
import { splitPriceHeader } from './priceCells';

/** A longer cell is not a header. */
const MAX_HEADER_LENGTH = 60;

/** The words beside the unit in a header such as "Warranty (months)" or "Garancija u godinama". */
const LENGTH_WORDS_PATTERN =
  /(of)?(warranty|guarantee|length|duration|period|garancij[ae]|garantni|rok|trajanje|duzina)(in|u)?/g;

/** Only the app's own export has one of these. Elsewhere, a header such as "Type" is the user's. */
const EXPORT_MARKER_HEADERS = EXPORT_COLUMNS.filter(
  ({ column }) => column === 'id' || column === 'interval',
).flatMap(({ en, sr }) => [en, sr]);

export type ColumnIndexes = Map<Column, number>;

function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^a-z0-9#]/g, '');
}

function findHeaderIndex(keys: string[], knownHeaders: string[]): number | undefined {
  return knownHeaders
    .map(header => keys.indexOf(normalizeHeader(header)))
    .find(index => index >= 0);
}

/** A unit alone is not a length: a column "Month" may hold the month of the purchase. */
function parseLengthUnit(key: string): Column | undefined {
  const unitText = key.replace(LENGTH_WORDS_PATTERN, '');
  return unitText === key ? undefined : parseUnit(unitText);
}

/** Returns the index of each known column in `titles`, ignoring case, script and punctuation. */
export function matchColumns(titles: string[]): ColumnIndexes {
  const headers = titles.map(title => (title.length > MAX_HEADER_LENGTH ? '' : title));
  const keys = headers.map(normalizeHeader);
  const priceKeys = headers.map(header => normalizeHeader(splitPriceHeader(header).title));
  const indexes: ColumnIndexes = new Map();

  function addColumn(column: Column, knownHeaders: string[]): void {
    const index = findHeaderIndex(column === 'price' ? priceKeys : keys, knownHeaders);
    if (index !== undefined) {
      indexes.set(column, index);
    }
  }

  WARRANTY_HEADERS.forEach(([column, knownHeaders]) => addColumn(column, knownHeaders));
  if (findHeaderIndex(keys, EXPORT_MARKER_HEADERS) !== undefined) {
    EXPORT_COLUMNS.forEach(({ column, en, sr }) => addColumn(column, [en, sr]));
  }
  keys.map(parseLengthUnit).forEach((unit, index) => {
    if (unit && !indexes.has(unit)) {
      indexes.set(unit, index);
      // Beside "Warranty (months)", a column "Warranty" is more likely a yes or no.
      indexes.delete('duration');
    }
  });
  if (!indexes.has('duration')) {
    indexes.delete('unit');
  }
  return indexes;
}
