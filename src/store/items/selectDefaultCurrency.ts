import { createSelector } from '@reduxjs/toolkit';
import { getDefaultCurrency } from '../../domain/forms/priceForm';
import { selectLanguage } from '../settings/settingsSelectors';
import { selectItems } from './itemSelectors';

export const selectDefaultCurrency = createSelector(
  [selectItems, selectLanguage],
  getDefaultCurrency,
);
