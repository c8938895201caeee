import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { setDoc, Timestamp } from 'firebase/firestore';
import omit from 'lodash/omit';
import times from 'lodash/times';
import {
  MAX_CALENDAR_INTERVAL,
  MAX_COMPLETION_NOTE_LENGTH,
  MAX_DONE_ENTRY_COUNT,
  MAX_INTERVAL_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PRICE_AMOUNT,
  MAX_WARRANTY_LENGTH,
} from '../../src/domain/items/limits';
import { MAX_URGENT_DAYS } from '../../src/domain/settings/settings';
import { NOW, TEST_USER_ID, TODAY } from '../support/builders';
import {
  buildDocument,
  getReference,
  PERMISSION_DENIED,
  setUpRulesEnvironment,
  VALID_RECORDS,
  writeRecord,
} from './rulesEnvironment';

const { databases } = setUpRulesEnvironment();

// The letter takes two bytes, so a limit that counted bytes would refuse these.
const LONGEST_NAME = 'ž'.repeat(MAX_NAME_LENGTH);
const LONGEST_NOTES = 'ž'.repeat(MAX_NOTES_LENGTH);
const LONGEST_NOTE = 'ž'.repeat(MAX_COMPLETION_NOTE_LENGTH);
const ONE_TIME = { kind: 'oneTime', intervalDays: null, dueAt: NOW };
const RULE = { interval: 1, unit: 'months', startDate: TODAY };
const SNOOZE = { untilDate: TODAY, scheduledDate: TODAY, lastDoneAt: TODAY };
const ENTRY = { completionId: randomUUID(), doneDate: TODAY, occurrenceDate: TODAY };
const ENTRIES = times(MAX_DONE_ENTRY_COUNT, () => ENTRY);
const PRICE = { amount: 1299.99, currency: 'RSD' };
const RECEIPT_FILE = `${randomUUID()}.jpg`;
const RECEIPT_PREFIX = `${TEST_USER_ID}/${VALID_RECORDS.warranty.id}`;

const INVALID_NAMES = ['', '  ', `${LONGEST_NAME}a`, 5];
const INVALID_DATES = ['10.3.2027.', '2027-13-01', '2027-03-32', `${TODAY}T00:00`, NOW];
const INVALID_TIMESTAMPS = [-1, 1.5, TODAY];
const INVALID_URGENT_DAYS = [0, MAX_URGENT_DAYS + 1, 1.5, '7'];

/** Returns one set of overrides for each of `values`. */
function varyField(name: string, values: unknown[], otherFields = {}) {
  return values.map(value => ({ ...otherFields, [name]: value }));
}

/** Returns `map` once with each field invalid, once without each field, and with an unknown one. */
function getInvalidMaps(map: object) {
  const names = Object.keys(map);
  return [
    ...names.flatMap(name => [{ ...map, [name]: '?' }, omit(map, name)]),
    { ...map, plan: 'pro' },
    'abc',
  ];
}

function getRulesAtLimit(excess: number) {
  return Object.entries(MAX_CALENDAR_INTERVAL).map(([unit, max]) => ({
    ...RULE,
    unit,
    interval: max + excess,
  }));
}

function getLengthsAtLimit(excess: number) {
  return Object.entries(MAX_WARRANTY_LENGTH).map(([lengthUnit, max]) => ({
    lengthUnit,
    lengthValue: max + excess,
  }));
}

const INVALID_METADATA = [
  { role: 'admin' },
  { plan: 'pro' },
  { type: 'other' },
  { id: 'other-id' },
  { userId: 'other-user' },
  { deleted: 'no' },
  { syncedAt: Timestamp.fromMillis(NOW) },
  ...varyField('fieldUpdatedAt', [null, { role: NOW }]),
  ...varyField('createdAt', INVALID_TIMESTAMPS),
  ...varyField('updatedAt', INVALID_TIMESTAMPS),
];

const INVALID_ITEM_FIELDS = [
  ...varyField('notes', [`${LONGEST_NOTES}a`, 5]),
  ...varyField('urgentDays', INVALID_URGENT_DAYS),
  ...varyField('fieldUpdatedAt', varyField('notes', [...INVALID_TIMESTAMPS, null])),
  { dueDate: 'soon' },
];

const VALID_OVERRIDES = {
  user: [{ email: null }, ...varyField('authProvider', ['apple', 'google'])],
  settings: [
    { urgentDays: 1, notifyHour: 0, theme: 'light', language: 'sr' },
    { urgentDays: MAX_URGENT_DAYS, notifyHour: 23, theme: 'dark' },
    ...varyField('timezone', ['America/Port-au-Prince', 'Etc/GMT+1', 'America/New_York']),
  ],
  reminder: [
    { name: LONGEST_NAME, notes: LONGEST_NOTES },
    { name: '🔧'.repeat(MAX_NAME_LENGTH), notes: '🔧\n'.repeat(MAX_NOTES_LENGTH / 2) },
    ...varyField('intervalDays', [1, MAX_INTERVAL_DAYS]),
    ...varyField('calendarRule', getRulesAtLimit(0)),
    { lastDoneAt: null },
    { ...ONE_TIME, dueAt: 0, completedAt: NOW, dueDate: null },
    // The costliest document must stay within the limit of 1,000 evaluated expressions.
    {
      calendarRule: RULE,
      snooze: SNOOZE,
      doneEntries: ENTRIES,
      completedThrough: TODAY,
      notes: 'a',
      urgentDays: 1,
      fieldUpdatedAt: { name: NOW, notes: 0 },
    },
  ],
  warranty: [
    { product: LONGEST_NAME, store: LONGEST_NAME, serialNumber: LONGEST_NAME },
    ...getLengthsAtLimit(0),
    ...varyField('price', varyField('amount', [0, 1299.99, MAX_PRICE_AMOUNT], PRICE)),
    { receiptKey: `${RECEIPT_PREFIX}/${RECEIPT_FILE}` },
  ],
  completion: [{ note: LONGEST_NOTE, occurrenceDate: TODAY }],
};

const INVALID_OVERRIDES = {
  user: [...varyField('email', [5, 'a'.repeat(321)]), { authProvider: 'other' }],
  settings: [
    ...varyField('urgentDays', [...INVALID_URGENT_DAYS, null]),
    ...varyField('notifyHour', [-1, 24, 8.5]),
    ...varyField('timezone', ['', 'a'.repeat(65), 1]),
    ...varyField('nextNotificationAt', [null, Timestamp.fromMillis(NOW)]),
    { notifyAll: 1 },
    { notifyReminders: 1 },
    { notifyWarranties: 1 },
    { notifyOverdueSummary: 1 },
    { isLanguageChosen: 1 },
    { aiConsent: 1 },
    { theme: 'blue' },
    { language: 'de' },
  ],
  reminder: [
    ...INVALID_ITEM_FIELDS,
    ...varyField('name', [...INVALID_NAMES, null]),
    ...varyField('kind', ['weekly', 'oneTime']),
    ...varyField('intervalDays', [0, MAX_INTERVAL_DAYS + 1, 1.5, '30', null]),
    { dueAt: NOW },
    ...varyField('dueAt', [...INVALID_TIMESTAMPS, null], ONE_TIME),
    { ...ONE_TIME, intervalDays: 30 },
    { ...ONE_TIME, calendarRule: RULE },
    ...varyField('calendarRule', [
      ...getInvalidMaps(RULE),
      ...getRulesAtLimit(1),
      { ...RULE, interval: 0 },
    ]),
    ...varyField('lastDoneAt', INVALID_DATES),
    ...varyField('completedAt', INVALID_TIMESTAMPS),
    { completedThrough: 'March' },
    ...varyField('snooze', getInvalidMaps(SNOOZE)),
    ...varyField('doneEntries', [null, '', [...ENTRIES, ENTRY]]),
    ...getInvalidMaps(ENTRY).map(entry => ({ doneEntries: [entry] })),
    ...ENTRIES.map((_entry, index) => ({ doneEntries: [...ENTRIES.slice(0, index), {}] })),
  ],
  warranty: [
    ...INVALID_ITEM_FIELDS,
    ...varyField('product', [...INVALID_NAMES, null]),
    ...varyField('store', INVALID_NAMES),
    ...varyField('serialNumber', INVALID_NAMES),
    ...varyField('purchaseDate', [...INVALID_DATES, null]),
    ...varyField('lengthValue', [0, 1.5, '2']),
    ...getLengthsAtLimit(1),
    { lengthUnit: 'weeks' },
    ...varyField('price', [
      ...getInvalidMaps(PRICE),
      ...varyField('amount', [-1, MAX_PRICE_AMOUNT + 1, NaN], PRICE),
    ]),
    ...varyField('receiptKey', [
      `other-user/${VALID_RECORDS.warranty.id}/${RECEIPT_FILE}`,
      `${TEST_USER_ID}/other-item/${RECEIPT_FILE}`,
      `${RECEIPT_PREFIX}/${RECEIPT_FILE}/../../../other-user`,
      `${RECEIPT_PREFIX}/photo.jpg`,
      '',
      5,
    ]),
  ],
  completion: [
    ...varyField('reminderId', ['', 'a/b', null]),
    ...varyField('doneAt', INVALID_TIMESTAMPS),
    ...varyField('doneDate', [...INVALID_DATES, null]),
    { occurrenceDate: 'March' },
    ...varyField('note', [`${LONGEST_NOTE}a`, 5]),
  ],
};

function addTitles(cases: object[]) {
  return cases.map(
    overrides =>
      [
        inspect(overrides, { maxStringLength: 50, breakLength: Infinity, compact: true }),
        overrides,
      ] as const,
  );
}

describe.each(Object.values(VALID_RECORDS))('the rules for a $type', record => {
  it.each(addTitles(VALID_OVERRIDES[record.type]))('accept %s', async (_title, overrides) => {
    await expect(writeRecord(databases.owner, record, overrides)).resolves.toBeUndefined();
  });

  it.each(addTitles([...INVALID_METADATA, ...INVALID_OVERRIDES[record.type]]))(
    'refuse %s',
    async (_title, overrides) => {
      const write = writeRecord(databases.owner, record, overrides);

      await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it.each(Object.keys(buildDocument(record)))('refuse a document without %s', async name => {
    const write = setDoc(getReference(databases.owner, record), omit(buildDocument(record), name));

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
