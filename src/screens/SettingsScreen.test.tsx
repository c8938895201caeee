import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildSettings } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { pressButton, pressControl } from '../../tests/support/userActions';
import { darkTheme } from '../constants/theme';
import { selectSettings } from '../store/settings/settingsSelectors';

describe('SettingsScreen', () => {
  it.each([
    ['One day more', '8 days ahead'],
    ['One day fewer', '6 days ahead'],
  ])('changes the urgent window with "%s"', async (buttonName, expectedText) => {
    await renderScreen('Settings');

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['One day fewer', 1],
    ['One day more', 60],
  ])('disables "%s" at %i days', async (name, urgentDays) => {
    await renderScreen('Settings', { settings: buildSettings({ urgentDays }) });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('announces the changed urgent window', async () => {
    await renderScreen('Settings');

    await pressButton('One day more');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('8 days ahead');
  });

  it('switches the interface to Serbian', async () => {
    await renderScreen('Settings');

    await pressButton(/^Language/);
    await pressControl('radio', 'Srpski');

    expect(await screen.findByRole('heading', { name: 'Podešavanja' })).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await renderScreen('Settings');

    await pressButton(/^Theme/);
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkTheme.colors.text,
    });
  });

  it('withdraws the AI consent', async () => {
    const settings = buildSettings({ aiConsent: true });
    const { store } = await renderScreen('Settings', { settings });

    await pressControl('switch', 'Let AI read my text');

    expect(selectSettings(store.getState()).aiConsent).toBe(false);
  });

  it('reports a change that storage refused', async () => {
    const { services } = await renderScreen('Settings');
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await pressButton('One day more');

    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});
