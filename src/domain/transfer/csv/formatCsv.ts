import moment from 'moment';
import Papa from 'papaparse';
import { formatDuration } from '../../../i18n/formatDuration';
import type { TimeZone } from '../../dates/timeZone';
import { getDueDate, getSnoozedDate } from '../../items/dueDate';
import { getItemName, isCompleted, type Item } from '../../items/item';
import type { Reminder } from '../../items/reminder';
import { getExpiryDate, type Warranty } from '../../items/warranty';
import type { Language } from '../../settings/settings';
import { EXPORT_COLUMNS, type ExportColumn, TYPE_LABELS } from './columns';
import { ESCAPED_TEXT_PATTERN } from './textCells';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet expects under each language's regional settings. */
const SEPARATORS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  sr: { delimiter: ';', decimalSeparator: ',' },
};

type RowValues = Partial<Record<ExportColumn, string | number | null>>;

function formatTimestamp(timestamp: number | null): string | null {
  return timestamp === null ? null : moment(timestamp).toISOString(true);
}

function getWarrantyValues(warranty: Warranty, language: Language): RowValues {
  return {
    store: warranty.store,
    purchaseDate: warranty.purchaseDate,
    duration: formatDuration(warranty.lengthValue, warranty.lengthUnit, language),
    expiryDate: getExpiryDate(warranty),
    serialNumber: warranty.serialNumber,
    price: warranty.price?.amount.toFixed(2).replace('.', SEPARATORS[language].decimalSeparator),
    currency: warranty.price?.currency,
  };
}

function getReminderValues(reminder: Reminder, language: Language, timeZone: TimeZone): RowValues {
  const { calendarRule, intervalDays } = reminder;
  const interval = calendarRule?.interval ?? intervalDays;
  return {
    interval: interval && formatDuration(interval, calendarRule?.unit ?? 'days', language),
    startDate: calendarRule?.startDate,
    dueAt: formatTimestamp(reminder.dueAt),
    lastDoneAt: reminder.lastDoneAt,
    nextDueDate: isCompleted(reminder) ? null : getDueDate(reminder, timeZone),
    snoozedUntil: getSnoozedDate(reminder, timeZone),
    completedThrough: reminder.completedThrough,
    completedAt: formatTimestamp(reminder.completedAt),
  };
}

/** Returns the CSV export, which docs/import-export.md specifies. */
export function formatCsv(items: Item[], language: Language, timeZone: TimeZone): string {
  const data = items.map(item => {
    const values: RowValues = {
      type: TYPE_LABELS[item.type][language],
      name: getItemName(item),
      notes: item.notes,
      urgentDays: item.urgentDays,
      createdAt: formatTimestamp(item.createdAt),
      id: item.id,
      ...(item.type === 'warranty'
        ? getWarrantyValues(item, language)
        : getReminderValues(item, language, timeZone)),
    };
    return EXPORT_COLUMNS.map(({ column }) => values[column]);
  });
  const fields = EXPORT_COLUMNS.map(headers => headers[language]);
  const { delimiter } = SEPARATORS[language];
  const table = Papa.unparse({ fields, data }, { delimiter, escapeFormulae: ESCAPED_TEXT_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
