import { addDays, addToDate, type CalendarDate } from '../src/domain/dates/calendarDate';
import { deviceTimeZone } from '../src/domain/dates/timeZone';
import type { Completion } from '../src/domain/items/completion';
import type { Item } from '../src/domain/items/item';
import type { Language } from '../src/domain/settings/settings';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
} from '../tests/support/builders';

type SelectText = (english: string, serbian: string) => string;

function getDate(dayOffset: number): CalendarDate {
  return addDays(deviceTimeZone.getDate(Date.now()), dayOffset);
}

function getTimestamp(dayOffset: number): number {
  return deviceTimeZone.getTimestamp(getDate(dayOffset), '09:30');
}

/** Returns the purchase date of a two-year warranty that has `daysLeft` today. */
function getPurchaseDate(daysLeft: number): CalendarDate {
  return addToDate(getDate(daysLeft), -2, 'years');
}

function buildDemoReminders(selectText: SelectText): Item[] {
  return [
    buildReminder({
      id: 'water-filter',
      name: selectText('Change the water filter', 'Zameni filter za vodu'),
      intervalDays: 60,
      lastDoneAt: getDate(-63),
    }),
    buildReminder({
      id: 'coffee-machine',
      name: selectText('Descale coffee machine', 'Očisti aparat za kafu'),
      lastDoneAt: getDate(-28),
      notes: selectText('One sachet, then rinse twice.', 'Jedna kesica, pa dva ispiranja.'),
    }),
    buildReminder({
      id: 'tyres',
      name: selectText('Check tyre pressure', 'Proveri pritisak u gumama'),
      lastDoneAt: getDate(-18),
    }),
    buildReminder({
      id: 'boiler',
      name: selectText('Service the boiler', 'Servis bojlera'),
      intervalDays: 365,
      lastDoneAt: getDate(-140),
    }),
    buildReminder({
      id: 'rent',
      name: selectText('Pay the rent', 'Plati kiriju'),
      calendarRule: { interval: 1, unit: 'months', startDate: getDate(21) },
      lastDoneAt: null,
    }),
    buildOneTimeReminder({
      id: 'dentist',
      name: selectText('Dentist', 'Zubar'),
      dueAt: getTimestamp(5),
    }),
    buildOneTimeReminder({
      id: 'passport',
      name: selectText('Renew the passport', 'Produži pasoš'),
      dueAt: getTimestamp(74),
    }),
    buildOneTimeReminder({
      id: 'parcel',
      name: selectText('Collect the parcel', 'Preuzmi paket'),
      dueAt: getTimestamp(-2),
      completedAt: getTimestamp(-2),
    }),
  ];
}

function buildDemoWarranties(selectText: SelectText): Item[] {
  return [
    buildWarranty({
      id: 'headphones',
      product: selectText('Headphones', 'Slušalice'),
      store: 'City Audio',
      purchaseDate: getPurchaseDate(6),
    }),
    buildWarranty({
      id: 'vacuum-cleaner',
      product: selectText('Vacuum cleaner', 'Usisivač'),
      store: 'Home Center',
      purchaseDate: getPurchaseDate(12),
    }),
    buildWarranty({
      id: 'washing-machine',
      product: selectText('Washing machine', 'Veš-mašina'),
      store: 'Home Center',
      purchaseDate: getPurchaseDate(437),
      serialNumber: 'WM-4471-0926',
      price: { amount: 54_990, currency: 'RSD' },
      notes: selectText('The motor is covered for 10 years.', 'Garancija na motor je 10 godina.'),
    }),
    buildWarranty({
      id: 'laptop',
      product: 'Laptop',
      purchaseDate: getDate(-200),
      lengthValue: 36,
      lengthUnit: 'months',
      urgentDays: 30,
    }),
    buildWarranty({
      id: 'fridge',
      product: selectText('Fridge', 'Frižider'),
      store: 'Home Center',
      purchaseDate: getDate(-30),
      lengthValue: 5,
    }),
    buildWarranty({
      id: 'kettle',
      product: selectText('Kettle', 'Kuvalo za vodu'),
      purchaseDate: getPurchaseDate(-1),
    }),
    buildWarranty({
      id: 'speaker',
      product: selectText('Bluetooth speaker', 'Bežični zvučnik'),
      store: 'City Audio',
      purchaseDate: getPurchaseDate(-120),
    }),
  ];
}

function buildDemoCompletions(selectText: SelectText): Completion[] {
  return [
    { doneDate: getDate(-28), note: selectText('Used the last sachet', 'Nema više kesica') },
    { doneDate: getDate(-58), note: null },
    { doneDate: getDate(-92), note: selectText('Cleaned the grinder too', 'Očišćen i mlin') },
  ].map(fields => buildCompletion({ ...fields, reminderId: 'coffee-machine' }));
}

/** Returns 15 items in every status, dated relative to today. */
export function buildDemoRecords(language: Language): { items: Item[]; completions: Completion[] } {
  const selectText: SelectText = (english, serbian) => (language === 'en' ? english : serbian);
  const createdAt = getTimestamp(-100);
  const items = [...buildDemoReminders(selectText), ...buildDemoWarranties(selectText)];
  return {
    items: items.map(item => ({ ...item, createdAt, updatedAt: createdAt })),
    completions: buildDemoCompletions(selectText),
  };
}
