import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { getLatestNotifications } from '../../domain/notifications/getLatestNotifications';
import type { NotificationTrigger } from '../../types/notifications';
import type { AppThunk } from '../types';
import { selectHasCycleEnded } from './notificationSelectors';

function removeTriggers(triggers: NotificationTrigger[], now: number): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { localNotifications }) => {
    await Promise.all(
      triggers.map(({ notification }) => localNotifications.cancelTrigger(notification.id)),
    );
    // The system has delayed or lost a trigger that is still listed after its time.
    const missedNotifications = triggers
      .filter(({ fireAt }) => fireAt <= now)
      .map(({ notification }) => notification)
      .filter(({ cycle }) => !selectHasCycleEnded(getState(), cycle));
    for (const notification of getLatestNotifications(missedNotifications)) {
      await localNotifications.displayNotification(notification);
    }
  };
}

/**
 * Makes the system's triggers equal to `plannedTriggers`, touching only those that differ. Returns
 * the ids of the notifications that the system refused to schedule.
 */
export function replaceTriggers(
  plannedTriggers: NotificationTrigger[],
  now: number,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { localNotifications }) => {
    const currentTriggers = await localNotifications.getTriggers();
    const obsoleteTriggers = differenceBy(currentTriggers, plannedTriggers, 'notification.id');
    await dispatch(removeTriggers(obsoleteTriggers, now));

    const currentTriggersById = keyBy(currentTriggers, 'notification.id');
    const changedTriggers = plannedTriggers.filter(
      trigger => !isEqual(trigger, currentTriggersById[trigger.notification.id]),
    );
    const refusedIds: string[] = [];
    await Promise.all(
      changedTriggers.map(trigger =>
        localNotifications.scheduleTrigger(trigger).catch(error => {
          console.warn(`trigger ${trigger.notification.id} was not scheduled`, error);
          refusedIds.push(trigger.notification.id);
        }),
      ),
    );
    return refusedIds;
  };
}
