import { act, screen } from '@testing-library/react-native';
import { createFakeLocalNotifications } from '../../../dev/fakes/localNotifications';
import { buildSettings } from '../../../tests/support/builders';
import { renderComponent } from '../../../tests/support/renderScreen';
import { pressButton, pressControl } from '../../../tests/support/userActions';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { NotificationSection } from './NotificationSection';

const DENIED_MESSAGE = 'Notifications are off in system settings';

function renderSection(permissions = {}, settings = {}) {
  return renderComponent(<NotificationSection />, {
    settings: buildSettings(settings),
    services: { localNotifications: createFakeLocalNotifications(permissions) },
  });
}

describe('NotificationSection', () => {
  it.each([
    ['All notifications', { notifyAll: false }],
    ['Reminders', { notifyReminders: false }],
    ['Warranties', { notifyWarranties: false }],
    ['Keep reminding me', { notifyOverdueSummary: true }],
  ])('saves the switch "%s"', async (name, expectedChanges) => {
    const { store } = await renderSection();

    await pressControl('switch', name);

    expect(selectSettings(store.getState())).toEqual(buildSettings(expectedChanges));
  });

  it.each([
    ['Reminders', 'notifyAll'],
    ['Warranties', 'notifyAll'],
    ['Keep reminding me', 'notifyReminders'],
  ])('disables "%s" while %s is off', async (name, switchName) => {
    await renderSection({}, { [switchName]: false });

    expect(screen.getByRole('switch', { name })).toBeDisabled();
  });

  it('changes the morning hour', async () => {
    await renderSection();

    await pressButton('Morning hour, 08:00');
    await pressControl('radio', '06:00');

    expect(screen.getByRole('button', { name: 'Morning hour, 06:00' })).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is denied', async () => {
    const { services } = await renderSection({ status: 'denied' });
    const openSystemSettings = jest.spyOn(services.device, 'openSystemSettings');

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('removes the warning when the app returns with the permission granted', async () => {
    const { services, triggerForeground } = await renderSection({ status: 'denied' });
    await screen.findByText(DENIED_MESSAGE);
    services.localNotifications.permissions.status = 'granted';

    await act(async () => triggerForeground());

    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('requests a permission that was never asked for', async () => {
    const { services } = await renderSection({ status: 'undetermined' });

    await pressButton('Allow notifications');

    expect(services.localNotifications.permissions.status).toBe('granted');
  });

  it('opens the exact alarm setting when exact alarms are denied', async () => {
    const { services } = await renderSection({ canScheduleExactAlarms: false });
    const openSettings = jest.spyOn(services.localNotifications, 'openExactAlarmSettings');

    await pressButton('Allow exact alarms');

    expect(openSettings).toHaveBeenCalled();
  });
});
