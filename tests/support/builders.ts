import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/dates/calendarDate';
import { type Completion, completionSchema } from '../../src/domain/items/completion';
import {
  type OneTimeReminder,
  reminderSchema,
  type RepeatingReminder,
} from '../../src/domain/items/reminder';
import { type Warranty, warrantySchema } from '../../src/domain/items/warranty';
import { createDefaultSettings, type Settings } from '../../src/domain/settings/settings';

export const TEST_USER_ID = 'test-user';
/** A Wednesday. */
export const TODAY = '2027-03-10';
export const NOW = Date.parse('2027-03-10T14:30:00+01:00');

function buildMetadata() {
  const createdAt = Date.parse('2027-01-01T12:00:00+01:00');
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    createdAt,
    updatedAt: createdAt,
    fieldUpdatedAt: {},
    deleted: false as const,
  };
}

export function buildReminder(overrides: Partial<RepeatingReminder> = {}) {
  const defaults = reminderSchema.parse({
    ...buildMetadata(),
    type: 'reminder',
    name: 'Change the water filter',
    kind: 'repeating',
    intervalDays: 30,
    dueAt: null,
    lastDoneAt: TODAY,
    notes: null,
    completedAt: null,
  });
  return { ...defaults, ...overrides } as RepeatingReminder;
}

export function buildOneTimeReminder(overrides: Partial<OneTimeReminder> = {}): OneTimeReminder {
  return {
    ...buildReminder(),
    name: 'Dentist',
    kind: 'oneTime',
    intervalDays: null,
    calendarRule: null,
    lastDoneAt: null,
    dueAt: Date.parse('2027-03-15T09:30:00+01:00'),
    ...overrides,
  };
}

export function buildWarranty(overrides: Partial<Warranty> = {}): Warranty {
  const defaults = warrantySchema.parse({
    ...buildMetadata(),
    type: 'warranty',
    product: 'Washing machine',
    store: null,
    purchaseDate: '2026-05-20',
    lengthValue: 2,
    lengthUnit: 'years',
    receiptKey: null,
    notes: null,
  });
  return { ...defaults, ...overrides };
}

export function buildDueReminder(dueDate: string, overrides: Partial<RepeatingReminder> = {}) {
  const { intervalDays = 30 } = overrides;
  return buildReminder({ intervalDays, lastDoneAt: addDays(dueDate, -intervalDays), ...overrides });
}

export function buildExpiringWarranty(expiryDate: string, overrides: Partial<Warranty> = {}) {
  const purchaseDate = addDays(expiryDate, -730);
  return buildWarranty({ purchaseDate, lengthValue: 730, lengthUnit: 'days', ...overrides });
}

export function buildCompletion(
  overrides: Partial<Completion> & Pick<Completion, 'reminderId'>,
): Completion {
  const doneDate = overrides.doneDate ?? TODAY;
  const doneAt = Date.parse(`${doneDate}T11:00:00Z`);
  const { reminderId } = overrides;
  const defaults = { ...buildMetadata(), reminderId, doneAt, doneDate, note: null };
  return { ...completionSchema.parse(defaults), ...overrides };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    ...createDefaultSettings({ language: 'en', timezone: 'Europe/Belgrade' }),
    ...overrides,
  };
}
