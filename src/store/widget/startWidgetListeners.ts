import { selectItems } from '../items/itemSelectors';
import { selectStatusContext } from '../list/listSelectors';
import { selectSession } from '../session/sessionSlice';
import { selectLanguage } from '../settings/settingsSelectors';
import type { AppStartListening, RootState } from '../types';
import { selectEmptyMessageKey, selectWidgetTimeline } from './widgetSelectors';

/** Lets the screen render a change first, and merges a burst of changes into one update. */
const DEBOUNCE_MS = 50;

const INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectItems,
  selectStatusContext,
  selectLanguage,
  selectEmptyMessageKey,
];

/** Updates the widget after every change, sync, sign-in and sign-out, and at midnight. */
export function startWidgetListeners(startListening: AppStartListening): void {
  let lastInputs: unknown[] = [];

  startListening({
    predicate: (_action, state) =>
      selectSession(state).status !== 'restoring' &&
      INPUT_SELECTORS.some((selectInput, index) => selectInput(state) !== lastInputs[index]),
    effect: async (_action, { cancelActiveListeners, delay, extra, getState }) => {
      lastInputs = INPUT_SELECTORS.map(selectInput => selectInput(getState()));
      cancelActiveListeners();
      await delay(DEBOUNCE_MS);
      await extra.widget.setTimeline(selectWidgetTimeline(getState()));
    },
  });
}
