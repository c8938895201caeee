import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import Papa from 'papaparse';
import { assertRowCount, ImportError } from '../ImportError';
import { type Cells, shortenText } from './cells';
import type { Column } from './columns';
import { type ColumnIndexes, matchColumns } from './matchColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_COLUMN_COUNT = 256;

const TEXT_COLUMNS = new Set<Column>(['name', 'store', 'serialNumber', 'notes']);
/** Marks a missing date or number. In a text column it is the user's text. */
const PLACEHOLDER_PATTERN = /^([-–—/?]+|#?n\/?a|nan|null|none|nema)$/i;

interface Header {
  delimiter: string;
  rowIndex: number;
  titles: string[];
  columnIndexes: ColumnIndexes;
}

export interface TableRow {
  rowNumber: number;
  cells: Cells;
  /** An unquoted delimiter has probably moved values into the wrong columns. */
  hasExtraCells: boolean;
}

interface Table {
  rows: TableRow[];
  unreadColumns: string[];
}

interface DataRow {
  rowNumber: number;
  values: string[];
}

/** The delimiter is the one that yields a header; a title above it misleads Papa's own detection. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [rowIndex, values] of data.entries()) {
      const titles = values.slice(0, MAX_COLUMN_COUNT).map(value => value.normalize('NFKC').trim());
      const columnIndexes = titles.length > 1 ? matchColumns(titles) : null;
      if (
        columnIndexes?.has('name') &&
        (columnIndexes.has('purchaseDate') || columnIndexes.has('type'))
      ) {
        return { delimiter, rowIndex, titles, columnIndexes };
      }
    }
  }
  throw new ImportError({ code: 'noHeader' });
}

/** Parses row by row, because a spreadsheet may save a million empty rows after its data. */
function parseDataRows(text: string, { delimiter, rowIndex, titles }: Header): DataRow[] {
  const rows: DataRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new ImportError({ code: 'unbalancedQuote', rowNumber });
      }
      const values = data.map(value => value.trim());
      if (rowNumber > rowIndex + 1 && values.some(Boolean) && !isEqual(values, titles)) {
        rows.push({ rowNumber, values });
        assertRowCount(rows.length);
      }
    },
  });
  return rows;
}

function getCells(values: string[], { titles, columnIndexes }: Header): Cells {
  const cells: Cells = {};
  columnIndexes.forEach((index, column) => {
    const text = values[index];
    if (text && (TEXT_COLUMNS.has(column) || !PLACEHOLDER_PATTERN.test(text))) {
      cells[column] = { header: titles[index] ?? '', text };
    }
  });
  return cells;
}

/** A column without a header is named by its position, such as "#7". */
function findUnreadColumns(rows: DataRow[], header: Header): string[] {
  const readIndexes = new Set(header.columnIndexes.values());
  return header.titles.flatMap((title, index) => {
    const isUnread = !readIndexes.has(index) && rows.some(({ values }) => values[index]);
    return isUnread ? [shortenText(title) || `#${index + 1}`] : [];
  });
}

/** Returns the data rows of a CSV file, without its title, empty rows and repeated headers. */
export function parseTable(fileText: string): Table {
  // Papa expects one kind of line ending in a file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const dataRows = parseDataRows(text, header);
  assertRowCount(dataRows.length);

  const columnCount = header.titles.length;
  // Some programs end every data row with a delimiter.
  const maxCellCount = Math.max(columnCount, min(dataRows.map(row => row.values.length)) ?? 0);
  const rows = dataRows.map(({ rowNumber, values }) => ({
    rowNumber,
    cells: getCells(values, header),
    hasExtraCells: values.length > maxCellCount || values.slice(columnCount).some(Boolean),
  }));
  return { rows, unreadColumns: findUnreadColumns(dataRows, header) };
}
