import { buildDueReminder, buildSettings } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { parseLocalTime } from '../../../tests/support/notificationFixtures';
import { advanceClock } from '../../../tests/support/notificationPhone';
import { reconcileNotifications } from './reconcileNotifications';

const reminder = buildDueReminder('2027-03-20');
const OVERDUE_ID = `${reminder.id}_2027-03-20_overdue`;

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

async function getReconciledIds({ store, services }) {
  await store.dispatch(reconcileNotifications());
  const notifications = await services.localNotifications.getDisplayedNotifications();
  return new Set(notifications.map(({ id }) => id));
}

describe('the displayed notifications', () => {
  it('hold only the latest stage of an item', async () => {
    const phone = await createTestStore({ items: [reminder] });

    await advanceClock(phone, '2027-03-21 09:00');

    expect(await getReconciledIds(phone)).toEqual(new Set([OVERDUE_ID]));
  });

  it('gain only the latest stage and summary of the triggers that the system lost', async () => {
    const settings = buildSettings({ notifyOverdueSummary: true });
    const phone = await createTestStore({ items: [reminder], settings });
    await phone.store.dispatch(reconcileNotifications());

    phone.setNow(parseLocalTime('2027-03-26 12:00'));

    expect(await getReconciledIds(phone)).toEqual(
      new Set([OVERDUE_ID, '2027-03-26_overdueSummary']),
    );
  });
});
