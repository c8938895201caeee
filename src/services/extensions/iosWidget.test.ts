import { requireNativeModule } from 'expo';
import { findInProjectFile } from '../../../tests/native/projectFiles';
import { buildReminder } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { selectWidgetTimeline } from '../../store/widget/widgetSelectors';
import { iosWidget } from './iosWidget';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const MODULE_PATH = 'modules/widget-timeline/ios/WidgetTimelineModule.swift';

/** Sets a timeline on a mock with the names of the Swift module, and returns the sent JSON. */
async function sendTimeline() {
  const [moduleName] = findInProjectFile(MODULE_PATH, /\bName\("(\w+)"\)/g);
  const [functionName] = findInProjectFile(MODULE_PATH, /AsyncFunction\("(\w+)"\)/g);
  const nativeFunction = jest.fn();
  requireNativeModule.mockImplementation(
    name => name === moduleName && { [functionName]: nativeFunction },
  );
  const { store } = await createTestStore({ items: [buildReminder()] });
  const timeline = selectWidgetTimeline(store.getState());

  await iosWidget.setTimeline(timeline);
  return { timeline, sentEntries: JSON.parse(nativeFunction.mock.lastCall[0]) };
}

describe('iosWidget', () => {
  it('sends every entry to the native module', async () => {
    const { timeline, sentEntries } = await sendTimeline();

    expect(sentEntries).toEqual(timeline);
  });

  it('sends the properties that the Swift types decode', async () => {
    const [entry] = (await sendTimeline()).sentEntries;

    expect([...Object.keys(entry.rows[0]), ...Object.keys(entry)]).toEqual(
      findInProjectFile('ios/NavremeWidget/WidgetEntry.swift', /let (\w+):/g),
    );
  });
});
