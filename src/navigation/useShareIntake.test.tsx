import { act, screen } from '@testing-library/react-native';
import { createFakeExtensionServices } from '../../dev/fakes/extensionServices';
import { buildReminder } from '../../tests/support/builders';
import { TEST_USER } from '../../tests/support/createTestStore';
import { renderApp } from '../../tests/support/renderScreen';
import { enterText, pressButton, pressControl } from '../../tests/support/userActions';
import { getItemLink } from '../constants/appLinks';
import { getI18n } from '../i18n/getI18n';

const { t } = getI18n('en');
const SHARED_TEXT = 'bought a kettle';

function shareText(services, text = SHARED_TEXT) {
  return act(async () => services.shareIntake.emitSharedText(text));
}

function findEntryField() {
  return screen.findByLabelText(t('home.entry.label'));
}

async function renderItemDetail() {
  const reminder = buildReminder();
  const context = await renderApp({ items: [reminder] });
  await act(async () => context.services.links.emitUrl(getItemLink(reminder.id)));
  return context;
}

async function renderEditedForm() {
  const context = await renderItemDetail();
  await pressButton('Edit');
  await enterText('Name', 'Edited name');
  return context;
}

describe('useShareIntake', () => {
  it('shows the text that launched the app', async () => {
    const services = createFakeExtensionServices();
    services.shareIntake.emitSharedText(SHARED_TEXT);

    await renderApp({ services });

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });

  it('opens Home from another tab', async () => {
    const { services } = await renderApp();
    await pressControl('tab', 'Settings');

    await shareText(services);

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });

  it('opens Home from the detail of an item', async () => {
    const { services } = await renderItemDetail();

    await shareText(services);

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });

  it('keeps the text through sign-in', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await shareText(services);

    await act(() => services.emitUser(TEST_USER));

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });

  it('shows the text while offline', async () => {
    const { services } = await renderApp({ isOnline: false });

    await shareText(services);

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });

  it('keeps a text of over 500 characters whole', async () => {
    const longText = 'a'.repeat(2000);
    const { services } = await renderApp();

    await shareText(services, longText);

    expect(await findEntryField()).toHaveDisplayValue(longText);
  });

  it('leaves an edited form open and says where the text is', async () => {
    const { services } = await renderEditedForm();

    await shareText(services);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Edited name');
    expect(screen.getByText('The shared text is waiting on Home.')).toBeOnTheScreen();
  });

  it('shows the text on Home after the user has saved the form and gone back', async () => {
    const { services } = await renderEditedForm();
    await shareText(services);

    await pressButton('Save');
    await pressButton('Back');

    expect(await findEntryField()).toHaveDisplayValue(SHARED_TEXT);
  });
});
