import { createSelector } from '@reduxjs/toolkit';
import { SETTINGS_ID } from '../../domain/records/syncedRecord';
import {
  createDefaultSettings,
  type Language,
  type Settings,
  settingsSchema,
} from '../../domain/settings/settings';
import { selectRecordById } from '../records/recordsSlice';
import type { RootState } from '../types';

/** The account's settings; the defaults while there are none, or when signed out. */
export const selectSettings = createSelector(
  [
    (state: RootState) => selectRecordById(state, SETTINGS_ID),
    (state: RootState) => state.deviceLocale,
  ],
  (record, deviceLocale): Settings =>
    record ? settingsSchema.parse(record) : createDefaultSettings(deviceLocale),
);

/** The interface language: the device's until the user chooses one. */
export function selectLanguage(state: RootState): Language {
  const { isLanguageChosen, language } = selectSettings(state);
  return isLanguageChosen ? language : state.deviceLocale.language;
}
