import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createFakeExtensionServices } from '../../dev/fakes/extensionServices';
import { createFakeLocalNotifications } from '../../dev/fakes/localNotifications';
import { buildReminder } from '../../tests/support/builders';
import { TEST_USER } from '../../tests/support/createTestStore';
import { renderApp } from '../../tests/support/renderScreen';
import { pressButton } from '../../tests/support/userActions';
import { getI18n } from '../i18n/getI18n';

const { t } = getI18n('en');
const REMINDER = buildReminder({ notes: 'Only the detail shows this note' });
const ITEM_LINK = `navreme://item/${REMINDER.id}`;

function launchWithLink(url, options) {
  const links = { ...createFakeExtensionServices().links, getInitialUrl: async () => url };
  return renderApp({ items: [REMINDER], services: { links }, ...options });
}

async function openLinkAfterLaunch(url, options) {
  const context = await renderApp({ items: [REMINDER], ...options });
  await act(async () => context.services.links.emitUrl(url));
  return context;
}

describe.each([
  ['a link that launches the app', launchWithLink, true],
  ['a link that launches the app before sign-in', launchWithLink, false],
  ['a link to the running app', openLinkAfterLaunch, true],
  ['a link to the running app before sign-in', openLinkAfterLaunch, false],
])('%s', (_, deliverLink, isSignedIn) => {
  async function openLink(url) {
    const { services } = await deliverLink(url, { isSignedIn });
    await act(() => services.emitUser(TEST_USER));
  }

  it('opens the detail of the item', async () => {
    await openLink(ITEM_LINK);

    expect(await screen.findByText(REMINDER.notes)).toBeOnTheScreen();
  });

  it('leaves Home beneath the detail', async () => {
    await openLink(ITEM_LINK);

    await pressButton('Back');

    expect(await screen.findByLabelText(t('home.entry.label'))).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown item', async () => {
    await openLink('navreme://item/unknown');

    expect(await screen.findByText(t('detail.notFound.title'))).toBeOnTheScreen();
  });

  it('focuses the free-text field for navreme://add', async () => {
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await openLink('navreme://add');

    expect(await screen.findByLabelText(t('home.entry.label'))).toBeOnTheScreen();
    expect(focusInput).toHaveBeenCalled();
  });
});

describe('a link over the detail of another item', () => {
  it('closes the delete confirmation of that item', async () => {
    const otherReminder = buildReminder({ id: 'other' });
    const { services } = await launchWithLink(ITEM_LINK, { items: [REMINDER, otherReminder] });
    await pressButton('Delete');

    await act(async () => services.links.emitUrl('navreme://item/other'));

    expect(screen.queryByText(t('detail.reminder.deleteTitle'))).not.toBeOnTheScreen();
  });
});

describe('a link without a route', () => {
  it.each(['navreme://expo-sharing', 'navreme://DeleteAccount', 'navreme://item'])(
    '%s leaves the current screen open',
    async url => {
      const { services } = await launchWithLink(ITEM_LINK);

      await act(async () => services.links.emitUrl(url));

      expect(screen.getByText(REMINDER.notes)).toBeOnTheScreen();
    },
  );
});

describe('a notification tap', () => {
  it('opens the detail when it launches the app', async () => {
    const localNotifications = {
      ...createFakeLocalNotifications(),
      getInitialItemId: async () => REMINDER.id,
    };

    await renderApp({ items: [REMINDER], services: { localNotifications } });

    expect(await screen.findByText(REMINDER.notes)).toBeOnTheScreen();
  });

  it('opens the detail in the running app', async () => {
    const { services } = await renderApp({ items: [REMINDER] });

    await act(async () => services.localNotifications.emitItemOpen(REMINDER.id));

    expect(await screen.findByText(REMINDER.notes)).toBeOnTheScreen();
  });
});
