import { clockTicked } from '../device/clockSlice';
import { restoreSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { selectWidgetTimeline } from './widgetSelectors';

/**
 * Updates the widget from a background handler. There the session may not be loaded, the store's
 * clock does not advance, and the process may stop before the widget listener's timer fires.
 */
export function updateWidget(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, widget }) => {
    await dispatch(restoreSession());
    dispatch(clockTicked(device.getNow()));
    await widget.setTimeline(selectWidgetTimeline(getState()));
  };
}
