import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemName, isCompleted, type Item } from '../../domain/items/item';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useServices } from '../../hooks/useServices';
import { formatShortName } from '../../i18n/formatShortName';
import { reopenReminder } from '../../store/items/itemThunks';
import { showToast } from '../common';
import { useMarkDone } from '../reminder/useMarkDone';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface RowActions {
  openDetail(item: Item): void;
  openSnooze(item: Item): void;
  toggleDone(item: Item): Promise<void>;
}

/**
 * Returns the stable handlers that the rows of one list share. Done moves another row under the
 * finger, so the second tap of a double tap is ignored on every row.
 */
export function useRowActions(): RowActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const markDone = useMarkDone();
  const saveChange = useSaveChange();
  const lastToggleTime = useRef(0);

  return useMemo(() => {
    const isSecondTap = (): boolean =>
      Math.abs(device.getNow() - lastToggleTime.current) < DOUBLE_TAP_INTERVAL_MS;

    async function reopenItem(item: Item): Promise<void> {
      const { isSaved } = await saveChange(reopenReminder(item.id));
      if (isSaved) {
        showToast(t('home.row.reopened', { name: formatShortName(getItemName(item)) }));
      }
    }

    return {
      openDetail(item) {
        if (!isSecondTap()) {
          navigation.navigate('ItemDetail', { itemId: item.id });
        }
      },
      openSnooze: item => navigation.navigate('Snooze', { reminderId: item.id }),
      async toggleDone(item) {
        if (!isSecondTap()) {
          lastToggleTime.current = device.getNow();
          await (isCompleted(item) ? reopenItem(item) : markDone(item));
        }
      },
    };
  }, [device, markDone, navigation, saveChange, t]);
}
