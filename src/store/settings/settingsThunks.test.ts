import { buildSettings, NOW } from '../../../tests/support/builders';
import {
  createTestPhone,
  createTestStore,
  startSyncedSession,
} from '../../../tests/support/createTestStore';
import { createTestDevice } from '../../../tests/support/testDevice';
import {
  createTwoPhones,
  flushMicrotasks,
  getLiveRecords,
  reconnectPhones,
} from '../../../tests/support/testPhones';
import { HOUR_MS } from '../../domain/dates/durations';
import type { DeviceLocale } from '../../domain/settings/settings';
import { selectLanguage, selectSettings } from './settingsSelectors';
import { adjustUrgentDays, saveDeviceLocale, updateSettings } from './settingsThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

function createDeviceWithLocale(locale: Partial<DeviceLocale>) {
  const device = createTestDevice();
  device.locale = { ...device.locale, ...locale };
  return device;
}

it('uses the defaults when signed out', async () => {
  const { store } = await createTestStore({ isSignedIn: false });

  expect(selectSettings(store.getState())).toEqual(buildSettings());
});

it('shows a change that was made offline', async () => {
  const { store } = await createTestStore({ isOnline: false });

  await store.dispatch(updateSettings({ urgentDays: 14 }));

  expect(selectSettings(store.getState())).toEqual(buildSettings({ urgentDays: 14 }));
});

it('rejects a value that is out of range', async () => {
  const { store } = await createTestStore();

  await expect(store.dispatch(updateSettings({ urgentDays: 61 }))).rejects.toThrow('urgentDays');
});

it.each([
  { isLanguageChosen: false, expected: 'sr' },
  { isLanguageChosen: true, expected: 'en' },
])(
  'uses and saves $expected on a Serbian phone when isLanguageChosen is $isLanguageChosen',
  async ({ isLanguageChosen, expected }) => {
    const phone = await createTestStore({
      settings: buildSettings({ language: 'en', isLanguageChosen }),
      services: { device: createDeviceWithLocale({ language: 'sr' }) },
    });

    expect(selectLanguage(phone.store.getState())).toBe(expected);
    expect(getLiveRecords(phone, 'settings')).toMatchObject([{ language: expected }]);
  },
);

it.each([
  ['first', ['phoneA', 'phoneB']],
  ['last', ['phoneB', 'phoneA']],
])('keeps a chosen language that syncs %s against a later device language', async (_, order) => {
  const phones = await createTwoPhones({ isOnline: false });
  const { phoneA, phoneB } = phones;
  await phoneA.store.dispatch(updateSettings({ language: 'en', isLanguageChosen: true }));
  phoneB.setNow(NOW + HOUR_MS);
  phoneB.services.device.locale = { language: 'sr', timezone: 'Europe/Belgrade' };
  phoneB.triggerForeground();
  await phoneB.store.dispatch(saveDeviceLocale());

  await reconnectPhones(...order.map(name => phones[name]));

  expect(selectLanguage(phoneB.store.getState())).toBe('en');
});

it('saves a changed time zone on the next launch', async () => {
  const phone = await createTestStore({ isOnline: false });
  const device = createDeviceWithLocale({ timezone: 'America/New_York' });
  const { store } = createTestPhone(phone.server, { device, storage: phone.services.storage });

  await startSyncedSession(store);
  await flushMicrotasks();

  expect(getLiveRecords(phone, 'settings')).toMatchObject([{ timezone: 'America/New_York' }]);
});

it('saves a changed time zone when the app returns to the foreground', async () => {
  const phone = await createTestStore();
  phone.services.device.locale = { language: 'en', timezone: 'America/New_York' };

  phone.triggerForeground();
  await flushMicrotasks();

  expect(getLiveRecords(phone, 'settings')).toMatchObject([{ timezone: 'America/New_York' }]);
});

it('does not overwrite the time zone of a phone that launched later', async () => {
  const phone = await createTestStore();
  const device = createDeviceWithLocale({ timezone: 'Asia/Tokyo' });

  await startSyncedSession(createTestPhone(phone.server, { device }).store);
  await flushMicrotasks();

  expect(selectSettings(phone.store.getState()).timezone).toBe('Asia/Tokyo');
});

describe('adjustUrgentDays', () => {
  it('counts an adjustment that is made while the previous one is being saved', async () => {
    const { store } = await createTestStore();

    await Promise.all([store.dispatch(adjustUrgentDays(1)), store.dispatch(adjustUrgentDays(1))]);

    expect(selectSettings(store.getState()).urgentDays).toBe(9);
  });
});
