import { createSelector } from '@reduxjs/toolkit';
import { getDefaultCurrency } from '../../domain/forms/priceForm';
import { selectItems } from '../items/itemSelectors';
import { selectLanguage } from '../settings/settingsSelectors';

export const selectDefaultCurrency = createSelector(
  [selectItems, selectLanguage],
  getDefaultCurrency,
);
