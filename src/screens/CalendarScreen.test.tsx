import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildReminder, buildSettings, NOW } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { buildReminderDueIn, buildWarrantyExpiringIn } from '../../tests/support/summaries';
import { pressButton, pressControl } from '../../tests/support/userActions';
import { DAY_MS } from '../domain/dates/durations';

const items = [
  buildReminderDueIn(-3, 'Filter'),
  buildReminderDueIn(12, 'Tyres'),
  buildWarrantyExpiringIn(12, 'Vacuum cleaner'),
  buildReminder({ name: 'Plants', intervalDays: 7, lastDoneAt: '2027-03-05' }),
];

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

describe('CalendarScreen month', () => {
  it('starts on today', async () => {
    await renderScreen('Calendar');

    expect(getSelectedDay()).toHaveAccessibleName('Today, Wednesday, 10 March');
  });

  it('follows today across midnight', async () => {
    const { setNow } = await renderScreen('Calendar');

    await act(async () => setNow(NOW + DAY_MS));

    expect(getSelectedDay()).toHaveAccessibleName('Today, Thursday, 11 March');
  });

  it('gives the item count and status of each marked day in words', async () => {
    await renderScreen('Calendar', { items });

    const markedDays = screen.getAllByRole('radio', { name: /item/ });
    expect(markedDays.map(day => day.props.accessibilityLabel)).toEqual([
      'Sunday, 7 March, 1 item, overdue',
      'Friday, 12 March, 1 item, urgent',
      'Friday, 19 March, 1 item',
      'Monday, 22 March, 2 items',
      'Friday, 26 March, 1 item',
    ]);
  });

  it.each([
    ['Next month', 'Thursday, 1 April'],
    ['Previous month', 'Monday, 1 February'],
  ])('on "%s" selects %s', async (buttonName, expectedDay) => {
    await renderScreen('Calendar');

    await pressButton(buttonName);

    expect(getSelectedDay()).toHaveAccessibleName(expectedDay);
  });

  it.each([
    [-80, 'April 2027'],
    [80, 'February 2027'],
  ])('after a swipe of %i points shows %s', async (translationX, name) => {
    await renderScreen('Calendar');

    await act(async () => fireGestureHandler(getByGestureTestId('monthSwipe'), [{ translationX }]));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('returns from another month with Today', async () => {
    await renderScreen('Calendar');
    await pressButton('Next month');

    await pressButton('Today');

    expect(getSelectedDay()).toHaveAccessibleName('Today, Wednesday, 10 March');
  });

  it('is in Serbian when the interface is', async () => {
    const settings = buildSettings({ language: 'sr', isLanguageChosen: true });

    await renderScreen('Calendar', { items, settings });

    expect(screen.getByRole('heading', { name: 'Mart 2027.' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'ponedeljak, 22. mart, 2 stavke' })).toBeOnTheScreen();
  });
});

describe('CalendarScreen selected day', () => {
  it('lists its due items and expiries', async () => {
    await renderScreen('Calendar', { items });

    await pressControl('radio', /22 March/);

    expect(screen.getByRole('button', { name: /^Tyres, due in 12 days/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Vacuum cleaner, 12 days left' })).toBeOnTheScreen();
  });

  it('lists a projected repeat without a Done button', async () => {
    await renderScreen('Calendar', { items });

    await pressControl('radio', /19 March/);

    expect(screen.getByRole('button', { name: /Plants/ })).toHaveAccessibleName(
      'Plants, repeats, every 7 days',
    );
  });

  it('is empty after its only reminder is done', async () => {
    await renderScreen('Calendar', { items });
    await pressControl('radio', /Sunday, 7 March/);

    await pressButton('Mark done: Filter');

    expect(screen.getByText('Nothing due')).toBeOnTheScreen();
    expect(getSelectedDay()).toHaveAccessibleName('Sunday, 7 March');
  });

  it('offers a reminder on an empty day', async () => {
    const { navigation } = await renderScreen('Calendar');
    await pressControl('radio', /18 March/);

    await pressButton('Nothing due, Add a reminder on this day');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ReminderForm',
      params: { mode: 'date', date: '2027-03-18' },
    });
  });

  it.each([
    ['Monday, 22 March', { mode: 'date', date: '2027-03-22' }],
    ['Tuesday, 9 March', undefined],
  ])('adds from the chooser on %s with the form source %j', async (dayName, expectedParams) => {
    const { navigation } = await renderScreen('Calendar');
    await pressControl('radio', dayName);

    await pressButton('Add');
    await pressButton(/^Reminder/);

    expect(navigation.getCurrentRoute().name).toBe('ReminderForm');
    expect(navigation.getCurrentRoute().params).toEqual(expectedParams);
  });
});
