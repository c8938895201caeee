import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { createSnooze } from '../../src/domain/items/dueDate';
import { isRejectedRow, type Notation } from '../../src/domain/transfer/parsedFile';
import { parseFile } from '../../src/domain/transfer/parseFile';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
  TEST_USER_ID,
  TODAY,
} from './builders';

export function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures/transfer', fileName), 'utf8');
}

/** Parses `text` at `NOW`, and adds the accepted `items` and the rejected rows' `problems`. */
export function parseText(text: string, notation: Notation = {}) {
  const parsedFile = parseFile(text, {
    userId: TEST_USER_ID,
    now: NOW,
    today: TODAY,
    timeZone: deviceTimeZone,
    defaultCurrency: 'EUR',
    notation,
  });
  const items = parsedFile.rows.flatMap(row => (isRejectedRow(row) ? [] : row.item));
  const problems = parsedFile.rows.filter(isRejectedRow).map(row => row.problem);
  return { ...parsedFile, items, problems };
}

/** Returns a spreadsheet with one valid warranty per argument, whose cells override the defaults. */
export function buildSpreadsheet(...overrides: Record<string, string>[]) {
  const defaults = { Product: 'Kettle', 'Purchase date': '2026-01-10', Warranty: '2 years' };
  const rows = overrides.map(cells => ({ ...defaults, ...cells }));
  return [Object.keys(rows[0] ?? defaults), ...rows.map(Object.values)]
    .map(values => values.join(';'))
    .join('\n');
}

/** Returns an account with every kind of item and every optional field. */
export function buildAccountRecords() {
  const completions = [
    buildCompletion({
      id: 'done-2',
      reminderId: 'filter',
      doneDate: '2027-02-20',
      note: 'Last one',
    }),
    buildCompletion({ id: 'done-1', reminderId: 'filter', doneDate: '2027-01-20' }),
  ];
  const filter = buildReminder({
    id: 'filter',
    lastDoneAt: '2027-02-20',
    doneEntries: [{ completionId: 'done-2', doneDate: '2027-02-20', occurrenceDate: null }],
    notes: 'Under the sink; "blue" box\nSecond line',
    urgentDays: 3,
  });
  const items = [
    { ...filter, snooze: createSnooze(filter, '2027-03-25', deviceTimeZone) },
    buildReminder({ id: 'plants', name: 'Заливање цвећа', intervalDays: 1095, lastDoneAt: null }),
    buildReminder({
      id: 'rent',
      name: 'Rent',
      calendarRule: { interval: 1, unit: 'months', startDate: '2027-01-31' },
      lastDoneAt: '2027-02-26',
      completedThrough: '2027-02-28',
    }),
    buildOneTimeReminder({ id: 'dentist' }),
    buildOneTimeReminder({ id: 'passport', name: 'Passport', completedAt: NOW, lastDoneAt: TODAY }),
    buildWarranty({ id: 'kettle', product: 'Kettle', lengthValue: 90, lengthUnit: 'days' }),
    buildWarranty({
      id: 'stove',
      product: 'Šporet, beli',
      store: 'Kućni centar',
      lengthValue: 24,
      lengthUnit: 'months',
      serialNumber: '0045812',
      price: { amount: 54_990.5, currency: 'RSD' },
    }),
  ];
  return { items, completions };
}
