import { AppRegistry, PixelRatio } from 'react-native';
import { buildReminder, buildSettings, NOW } from '../../tests/support/builders';
import { createTestStore } from '../../tests/support/createTestStore';
import { DAY_MS } from '../domain/dates/durations';
import { androidWidget } from '../services/extensions/androidWidget';
import { createAppStore } from '../store/createAppStore';
import { registerWidgetHandler } from './registerWidgetHandler';

const mockDrawWidgetById = jest.fn();

// Replaces only the native module, so the library builds the tree that Android would receive.
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async widgetName => [{ widgetName, widgetId: 7 }],
    drawWidgetById: (...drawArguments) => mockDrawWidgetById(...drawArguments),
  };
  return jest.requireActual('react-native-android-widget');
});

const ITEMS = [
  buildReminder({ id: 'filter', name: 'Change the water filter', lastDoneAt: '2027-02-05' }),
  buildReminder({ id: 'coffee', name: 'Descale coffee machine', intervalDays: 2 }),
];

/** Runs the widget's headless task in a new offline process, and returns the drawn trees. */
async function runWidgetTask({ now = NOW, ...options }) {
  const { services } = await createTestStore({ ...options, isOnline: false });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgetHandler(createAppStore({ ...services, widget: androidWidget }));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  services.device.now = now;
  mockDrawWidgetById.mockClear();

  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'UrgentItemsWidget', widgetId: 7 });
  return mockDrawWidgetById.mock.lastCall[0];
}

/** Returns the values of `propName` in the tree, in document order. */
function getPropValues({ props, children }, propName) {
  const childValues = children.flatMap(child => getPropValues(child, propName));
  return propName in props ? [props[propName], ...childValues] : childValues;
}

describe('Android widget', () => {
  it('draws into the receiver that the manifest declares', async () => {
    await runWidgetTask({});

    expect(mockDrawWidgetById).toHaveBeenCalledWith(expect.anything(), 'UrgentItemsWidget', 7);
  });

  it('shows the cached items and the add link', async () => {
    const { light } = await runWidgetTask({ items: ITEMS });

    expect(getPropValues(light, 'text')).toEqual([
      'Change the water filter',
      '3 days overdue',
      'Descale coffee machine',
      'due in 2 days',
      'Add a reminder or a purchase…',
    ]);
  });

  it('shows the labels of the next day after midnight', async () => {
    const { light } = await runWidgetTask({ items: ITEMS, now: NOW + DAY_MS });

    expect(getPropValues(light, 'text')).toContain('4 days overdue');
  });

  it('links each row to its item and the add link to the free-text field', async () => {
    const { light } = await runWidgetTask({ items: ITEMS });

    expect(getPropValues(light, 'clickAction')).toEqual(Array(3).fill('OPEN_URI'));
    expect(getPropValues(light, 'clickActionData')).toEqual([
      { uri: 'navreme://item/filter' },
      { uri: 'navreme://item/coffee' },
      { uri: 'navreme://add' },
    ]);
  });

  it('labels each link for screen readers in the language of the account', async () => {
    const settings = buildSettings({ language: 'sr', isLanguageChosen: true });

    const { light } = await runWidgetTask({ items: ITEMS, settings });

    expect(getPropValues(light, 'accessibilityLabel')).toEqual([
      'Change the water filter, kasni 3 dana',
      'Descale coffee machine, za 2 dana',
      'Dodajte podsetnik ili kupovinu…',
    ]);
  });

  it.each([
    ['light', ['#FFFFFF', '#F43F5E', '#F97316', '#ECECFE']],
    ['dark', ['#1A1E30', '#F43F5E', '#F97316', '#272A55']],
  ])('colors the card, the dots and the add link in the %s theme', async (theme, expected) => {
    const trees = await runWidgetTask({ items: ITEMS });

    expect(getPropValues(trees[theme], 'backgroundColor')).toEqual(expected);
  });

  it.each([
    [{ items: [] }, 'Nothing is due.'],
    [{ isSignedIn: false }, 'Sign in to see what’s due.'],
  ])('shows a message for %j', async (options, message) => {
    const { light } = await runWidgetTask(options);

    expect(getPropValues(light, 'text')).toEqual([message, 'Add a reminder or a purchase…']);
  });

  it('limits the system font scale to 1.3', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    const { light } = await runWidgetTask({ items: ITEMS });

    expect(Math.max(...getPropValues(light, 'fontSize'))).toBeCloseTo(14 * 1.3);
  });
});
