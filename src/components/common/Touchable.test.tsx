import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildReminder } from '../../../tests/support/builders';
import { renderItemDetail } from '../../../tests/support/renderItemDetail';
import { renderScreen } from '../../../tests/support/renderScreen';
import { enterText, pressButton } from '../../../tests/support/userActions';
import { selectItems } from '../../store/items/itemSelectors';

async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await fireEventAsync.press(button);
  await fireEventAsync.press(button);
}

describe('Touchable on a closing screen', () => {
  it('saves one reminder for two presses of Save', async () => {
    const { store } = await renderScreen('ReminderForm');
    await enterText('Name', 'Filter');
    await enterText('Repeat every', '30');

    await pressButtonTwice('Save');

    expect(selectItems(store.getState())).toHaveLength(1);
  });

  it('saves one quick reminder for two presses', async () => {
    const { store } = await renderScreen('QuickReminder');
    await enterText('Name', 'Tea');

    await pressButtonTwice(/^Remind me at/);

    expect(selectItems(store.getState())).toHaveLength(1);
  });

  it.each(['Save', 'Close'])('returns to the detail after two presses of %s', async name => {
    const { navigation } = await renderItemDetail(buildReminder());
    await pressButton('Edit');

    await pressButtonTwice(name);

    expect(navigation.getCurrentRoute().name).toBe('ItemDetail');
  });
});
