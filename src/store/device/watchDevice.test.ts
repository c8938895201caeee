import { NOW } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { createTestDevice } from '../../../tests/support/testDevice';
import { DAY_MS, MINUTE_MS } from '../../domain/dates/durations';
import { selectLanguage } from '../settings/settingsSelectors';
import { selectNow, selectToday } from './clockSlice';
import { selectIsOnline } from './networkSlice';
import { watchDevice } from './watchDevice';

async function watchClockFrom(now: number) {
  jest.useFakeTimers({ now });
  const device = { ...createTestDevice(), getNow: () => Date.now() };
  const { store } = await createTestStore({ services: { device } });
  return { store, unsubscribe: store.dispatch(watchDevice()) };
}

it('ticks on each full minute', async () => {
  const { store } = await watchClockFrom(NOW + 45_000);

  jest.advanceTimersByTime(15_000 + MINUTE_MS);

  expect(selectNow(store.getState())).toBe(NOW + 2 * MINUTE_MS);
});

it('changes the date at local midnight', async () => {
  const { store } = await watchClockFrom(Date.parse('2027-03-10T23:59+01:00'));

  jest.advanceTimersByTime(MINUTE_MS);

  expect(selectToday(store.getState())).toBe('2027-03-11');
});

it('stops the clock when it is unsubscribed', async () => {
  const { store, unsubscribe } = await watchClockFrom(NOW);

  unsubscribe();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(selectNow(store.getState())).toBe(NOW);
});

it('reads the time and the language on foreground', async () => {
  const { store, services, triggerForeground } = await createTestStore();
  services.device.now = NOW + DAY_MS;
  services.device.locale = { language: 'sr', timezone: 'Europe/Belgrade' };

  triggerForeground();

  expect(selectToday(store.getState())).toBe('2027-03-11');
  expect(selectLanguage(store.getState())).toBe('sr');
});

it('follows the network state', async () => {
  const { store, setOnline } = await createTestStore();

  setOnline(false);

  expect(selectIsOnline(store.getState())).toBe(false);
});
