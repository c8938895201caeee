import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { NOW } from '../../../tests/support/builders';
import { renderComponent } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';
import { IosDateTimePicker } from './IosDateTimePicker';

const SELECTED_VALUE = new Date('2027-03-01T12:00');

async function renderWithSelection() {
  const onConfirm = jest.fn();
  await renderComponent(
    <IosDateTimePicker
      title="Last done"
      mode="date"
      initialValue={new Date(NOW)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  const picker = screen.UNSAFE_getByType(NativeDateTimePicker);
  await fireEventAsync(picker, 'valueChange', {}, SELECTED_VALUE);
  return onConfirm;
}

describe('IosDateTimePicker', () => {
  it('confirms the selected value on Confirm', async () => {
    const onConfirm = await renderWithSelection();

    await pressButton('Confirm');

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it('confirms nothing when the sheet is closed', async () => {
    const onConfirm = await renderWithSelection();

    await pressButton('Close');

    expect(onConfirm).not.toHaveBeenCalled();
  });
});
