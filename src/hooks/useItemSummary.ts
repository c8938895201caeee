import { deviceTimeZone } from '../domain/dates/timeZone';
import type { Item } from '../domain/items/item';
import { type ItemSummary, summarizeItem } from '../domain/items/status';
import { selectToday } from '../store/clock/clockSlice';
import { selectSettings } from '../store/settings/settingsSelectors';
import { useAppSelector } from './useAppSelector';

export function useItemSummary(item: Item): ItemSummary {
  const today = useAppSelector(selectToday);
  const { urgentDays } = useAppSelector(selectSettings);
  return summarizeItem(item, { today, urgentDays, timeZone: deviceTimeZone });
}
