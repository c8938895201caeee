import omit from 'lodash/omit';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  buildSettings,
  buildWarranty,
  NOW,
  TEST_USER_ID,
  TODAY,
} from '../../../tests/support/builders';
import { createSettingsRecord, syncedRecordSchema } from './syncedRecord';

const RECORDS = {
  reminder: buildReminder(),
  oneTimeReminder: buildOneTimeReminder(),
  warranty: buildWarranty(),
  completion: buildCompletion({ reminderId: 'reminder-id' }),
  settings: createSettingsRecord(buildSettings(), TEST_USER_ID, NOW),
};
const DONE_ENTRY = { completionId: null, doneDate: TODAY, occurrenceDate: null };
const REMINDER_EXTRAS = ['calendarRule', 'completedThrough', 'snooze', 'urgentDays', 'doneEntries'];

it.each([
  ['reminder', REMINDER_EXTRAS],
  ['oneTimeReminder', REMINDER_EXTRAS],
  ['warranty', ['serialNumber', 'price', 'urgentDays']],
  ['completion', ['occurrenceDate']],
  ['settings', ['notifyOverdueSummary']],
] as const)('opens a %s without its optional extras unchanged', (name, extraFields) => {
  expect(syncedRecordSchema.parse(omit(RECORDS[name], extraFields))).toEqual(RECORDS[name]);
});

it.each([
  ['reminder', { intervalDays: 1 }],
  ['reminder', { intervalDays: 3650 }],
  ['reminder', { name: 'a'.repeat(80) }],
  ['warranty', { lengthValue: 18_250, lengthUnit: 'days' }],
  ['warranty', { lengthValue: 600, lengthUnit: 'months' }],
  ['warranty', { lengthValue: 50, lengthUnit: 'years' }],
  ['settings', { urgentDays: 60, notifyHour: 23 }],
] as const)('accepts a %s with %j', (name, fields) => {
  expect(syncedRecordSchema.safeParse({ ...RECORDS[name], ...fields }).success).toBe(true);
});

it.each([
  ['reminder', 'id', { id: 'a/b' }],
  ['reminder', 'name', { name: ' ' }],
  ['reminder', 'name', { name: 'a'.repeat(81) }],
  ['reminder', 'notes', { notes: 'a'.repeat(2001) }],
  ['reminder', 'intervalDays', { intervalDays: 0 }],
  ['reminder', 'intervalDays', { intervalDays: 3651 }],
  ['reminder', 'lastDoneAt', { lastDoneAt: '2027-02-30' }],
  ['reminder', 'calendarRule', { calendarRule: { interval: 11, unit: 'years', startDate: TODAY } }],
  ['reminder', 'doneEntries', { doneEntries: [{ ...DONE_ENTRY, completionId: 'a/b' }] }],
  ['reminder', 'doneEntries', { doneEntries: Array(6).fill(DONE_ENTRY) }],
  ['oneTimeReminder', 'dueAt', { dueAt: null }],
  ['warranty', 'lengthValue', { lengthValue: 1.5 }],
  ['warranty', 'lengthValue', { lengthValue: 18_251, lengthUnit: 'days' }],
  ['warranty', 'lengthValue', { lengthValue: 601, lengthUnit: 'months' }],
  ['warranty', 'lengthValue', { lengthValue: 51, lengthUnit: 'years' }],
  ['warranty', 'price', { price: { amount: -1, currency: 'RSD' } }],
  ['completion', 'note', { note: 'a'.repeat(201) }],
  ['settings', 'urgentDays', { urgentDays: 61 }],
  ['settings', 'notifyHour', { notifyHour: 24 }],
] as const)('rejects a %s with an invalid %s (case %#)', (name, fieldName, fields) => {
  const { error } = syncedRecordSchema.safeParse({ ...RECORDS[name], ...fields });

  expect(error?.issues.map(issue => issue.path[0])).toEqual([fieldName]);
});
