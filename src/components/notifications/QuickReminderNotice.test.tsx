import { screen } from '@testing-library/react-native';
import { createFakeLocalNotifications } from '../../../dev/fakes/localNotifications';
import { buildSettings } from '../../../tests/support/builders';
import { renderComponent } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { QuickReminderNotice } from './QuickReminderNotice';

function renderNotice({ permissions, settings }) {
  const localNotifications = createFakeLocalNotifications(permissions);
  return renderComponent(<QuickReminderNotice />, {
    services: { localNotifications },
    settings: buildSettings(settings),
  });
}

describe('QuickReminderNotice', () => {
  it.each(['granted', 'undetermined'])(
    'renders nothing while the permission is %s',
    async status => {
      await renderNotice({ permissions: { status } });

      expect(screen.queryByRole('button')).not.toBeOnTheScreen();
    },
  );

  it.each([
    [/Reminder notifications are off/, { settings: { notifyAll: false } }],
    [/Reminder notifications are off/, { settings: { notifyReminders: false } }],
    [/off in system settings/, { permissions: { status: 'denied' } }],
    [/may arrive late/, { permissions: { canScheduleExactAlarms: false } }],
  ])('says %s for %j', async (expectedText, options) => {
    await renderNotice(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('turns both switches on', async () => {
    const { store } = await renderNotice({
      settings: { notifyAll: false, notifyReminders: false },
    });

    await pressButton('Turn on');

    expect(selectSettings(store.getState())).toMatchObject({
      notifyAll: true,
      notifyReminders: true,
    });
  });
});
