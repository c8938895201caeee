import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { hasEventFired, updateMorningLog } from '../../domain/notifications/morningLog';
import { planLocalEvents } from '../../domain/notifications/planLocalEvents';
import { formatNotification } from '../../i18n/formatNotification';
import { createSerialQueue } from '../../sync/createSerialQueue';
import { clockTicked } from '../device/clockSlice';
import { selectSummariesByUrgency } from '../list/listSelectors';
import { selectServerRecords } from '../records/recordsSlice';
import { selectSession } from '../session/sessionSlice';
import { selectLanguage, selectSettings } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';
import { dismissStaleNotifications } from './dismissStaleNotifications';
import {
  clearNotificationStorage,
  hasPushRegistration,
  loadMorningLog,
  saveMorningLog,
} from './notificationStorage';
import { refreshPermissions } from './permissionThunks';
import { replaceTriggers } from './replaceTriggers';

/** A process has one notification centre, and two comparisons with it must not interleave. */
const reconcileQueue = createSerialQueue();

function reconcileAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, localNotifications, storage }) => {
    const [permissions, isPushRegistered, log] = await Promise.all([
      dispatch(refreshPermissions()),
      hasPushRegistration(storage, userId),
      loadMorningLog(storage),
    ]);
    const now = device.getNow();
    // The store's clock does not advance in the background.
    dispatch(clockTicked(now));
    const state = getState();
    const settings = selectSettings(state);
    const language = selectLanguage(state);
    const timeZone = deviceTimeZone;
    const summaries = selectSummariesByUrgency(state);
    const serverRecords = selectServerRecords(state);
    // Without the permission nothing is planned, so that no stage is logged as fired unseen.
    const events =
      permissions.status === 'granted'
        ? planLocalEvents(summaries, {
            now,
            log,
            isPushRegistered,
            serverRecords,
            settings,
            timeZone,
          })
        : [];
    const triggers = events.map(event => ({
      notification: formatNotification(event, { userId, language, timeZone }),
      fireAt: event.fireAt,
      isExact: permissions.canScheduleExactAlarms,
    }));

    await localNotifications.setLanguage(language);
    await dispatch(
      dismissStaleNotifications({
        plannedIds: events.map(({ id }) => id),
        // A pushed summary can name reminders that the phone has not synced.
        isOverdueSummaryStale:
          !isPushRegistered && !summaries.some(({ status }) => status === 'overdue'),
      }),
    );
    const refusedIds = await dispatch(replaceTriggers(triggers, now));
    const scheduledEvents = events.filter(({ id }) => !refusedIds.includes(id));
    const updatedLog = updateMorningLog(log, scheduledEvents, summaries, now);
    if (!isEqual(updatedLog, log)) {
      // On a full disk the triggers still fire, and the next reconcile writes the log again.
      await saveMorningLog(storage, updatedLog).catch(noop);
    }
  };
}

/**
 * Brings the phone's triggers and displayed notifications in line with the store. Every change of
 * an item, a setting or the session takes effect through it.
 */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    reconcileQueue.run(async () => {
      const { user } = selectSession(getState());
      if (user) {
        await dispatch(reconcileAccount(user.id));
      }
    });
}

/** Logs the pushed event `eventId` as fired. Resolves to false when it had already fired. */
export function claimPushedEvent(eventId: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { device, storage }) =>
    reconcileQueue.run(async () => {
      const log = await loadMorningLog(storage);
      const now = device.getNow();
      if (hasEventFired(log, eventId, now)) {
        return false;
      }
      // On a full disk the push is still displayed.
      await saveMorningLog(storage, { ...log, [eventId]: now }).catch(noop);
      return true;
    });
}

/** Removes the triggers, displayed notifications and stored state of the session that has ended. */
export function clearNotifications(clearLocalData: boolean): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { device, localNotifications, storage }) =>
    reconcileQueue.run(async () => {
      await localNotifications.cancelAllNotifications();
      const firedLog = pickBy(await loadMorningLog(storage), fireAt => fireAt <= device.getNow());
      await clearNotificationStorage(storage);
      // An expired session keeps its fired entries, so that no stage repeats after the next sign-in.
      if (!clearLocalData) {
        await saveMorningLog(storage, firedLog);
      }
    });
}
