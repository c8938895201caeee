import {
  buildOneTimeReminder,
  buildReminder,
  buildSettings,
  buildWarranty,
  NOW,
  TEST_USER_ID,
} from '../../../tests/support/builders';
import { getIanaTimeZone } from '../dates/ianaTimeZone';
import { deviceTimeZone } from '../dates/timeZone';
import { createDocumentData, getDocumentPath } from './documents';
import { createSettingsRecord, syncedRecordSchema } from './syncedRecord';

const SERVER_TIME = Symbol('serverTime');

it.each([
  ['user', 'uid', 'users/uid'],
  ['settings', 'app', 'users/uid/settings/app'],
  ['reminder', 'id', 'users/uid/reminders/id'],
  ['warranty', 'id', 'users/uid/warranties/id'],
  ['completion', 'id', 'users/uid/completions/id'],
] as const)('stores the %s %s at %s', (type, id, expected) => {
  expect(getDocumentPath('uid', { type, id })).toBe(expected);
});

it.each([
  ['a reminder', buildReminder(), { dueDate: '2027-04-09' }],
  ['a warranty', buildWarranty(), { dueDate: '2028-05-20' }],
  ['a completed reminder', buildOneTimeReminder({ completedAt: NOW }), { dueDate: null }],
  [
    'the settings',
    createSettingsRecord(buildSettings(), TEST_USER_ID, NOW),
    { nextNotificationAt: SERVER_TIME },
  ],
])('adds the query fields of %s', (_name, record, queryFields) => {
  const data = createDocumentData(record, deviceTimeZone, SERVER_TIME);

  expect(data).toEqual({ ...record, ...queryFields, syncedAt: SERVER_TIME });
});

it('keeps a purchase date that is saved in Honolulu and then in Auckland', () => {
  const warranty = buildWarranty({ purchaseDate: '2024-03-23' });

  const firstSave = createDocumentData(warranty, getIanaTimeZone('Pacific/Honolulu'), SERVER_TIME);
  const reopened = syncedRecordSchema.parse(firstSave);
  const secondSave = createDocumentData(reopened, getIanaTimeZone('Pacific/Auckland'), SERVER_TIME);

  expect(secondSave.purchaseDate).toBe('2024-03-23');
});
