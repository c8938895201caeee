import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NOW } from '../../../tests/support/builders';
import { getI18n } from '../../i18n/getI18n';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onConfirm = jest.fn()) {
  return (
    <I18nextProvider i18n={getI18n('en')}>
      <AndroidDateTimePicker
        title="Time"
        mode="time"
        initialValue={new Date(NOW)}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </I18nextProvider>
  );
}

describe('AndroidDateTimePicker', () => {
  beforeEach(() => jest.clearAllMocks());

  it('does not reopen the dialog on a later render', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms the value of the dialog', () => {
    const onConfirm = jest.fn();
    const selectedValue = new Date('2027-03-10T17:00');
    render(buildPicker(onConfirm));

    openDialog.mock.lastCall[0].onValueChange({}, selectedValue);

    expect(onConfirm).toHaveBeenCalledWith(selectedValue);
  });

  it('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
