import clamp from 'lodash/clamp';
import isEmpty from 'lodash/isEmpty';
import { getChangedFields, pickFieldGroups } from '../../domain/items/changedFields';
import { createSettingsRecord, SETTINGS_ID } from '../../domain/records/syncedRecord';
import {
  MAX_URGENT_DAYS,
  MIN_URGENT_DAYS,
  type Settings,
  settingsSchema,
} from '../../domain/settings/settings';
import { buildCreateOp, buildUpdateOp } from '../../sync/pendingOp';
import { enqueueOps } from '../records/enqueueOps';
import { selectRecordById } from '../records/recordsSlice';
import type { AppThunk } from '../types';
import { selectLanguage, selectSettings } from './settingsSelectors';

/** `getChanges` receives the settings with every earlier change applied. */
function enqueueSettingsChange(
  getChanges: (settings: Settings) => Partial<Settings>,
): AppThunk<Promise<void>> {
  return enqueueOps(({ state, userId, now }) => {
    const settings = selectSettings(state);
    const changes = getChanges(settings);
    const knownRecord = selectRecordById(state, SETTINGS_ID);
    const record = knownRecord ?? createSettingsRecord(settings, userId, now);
    const fields = pickFieldGroups(
      settingsSchema.parse({ ...settings, ...changes }),
      Object.keys(changes),
    );
    return [
      // A create never replaces a record, so these defaults cannot overwrite the account's settings.
      ...(knownRecord ? [] : [buildCreateOp(record)]),
      ...(isEmpty(fields) ? [] : [buildUpdateOp(record, fields, now)]),
    ];
  });
}

/** Saves `changes`. To choose a language, pass `isLanguageChosen: true` with it. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return enqueueSettingsChange(() => changes);
}

/** Adds `dayCount` to the urgent window, within its limits. */
export function adjustUrgentDays(dayCount: number): AppThunk<Promise<void>> {
  return enqueueSettingsChange(({ urgentDays }) => ({
    urgentDays: clamp(urgentDays + dayCount, MIN_URGENT_DAYS, MAX_URGENT_DAYS),
  }));
}

/** Creates the settings if absent, and saves the zone and language that the server should use. */
export function saveDeviceLocale(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const settings = selectSettings(state);
    const locale = { language: selectLanguage(state), timezone: state.deviceLocale.timezone };
    return dispatch(updateSettings(getChangedFields(settings, { ...settings, ...locale })));
  };
}
