import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemName, type Item } from '../../domain/items/item';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useServices } from '../../hooks/useServices';
import { formatShortName } from '../../i18n/formatShortName';
import { markDone, removeCompletion } from '../../store/history/completionThunks';
import type { LabelledAction } from '../../types/labelledAction';
import { showToast } from '../common/showToast';

type MarkDone = (reminder: Item, options?: Parameters<typeof markDone>[1]) => Promise<boolean>;

/**
 * Returns a stable function that records a Completion, plays a haptic tick and shows a toast with
 * Add note and Undo. It resolves to false when the Completion was not saved.
 */
export function useMarkDone(): MarkDone {
  const navigation = useNavigation();
  const saveChange = useSaveChange();
  const { device } = useServices();
  const { t } = useTranslation();

  return useCallback<MarkDone>(
    async (reminder, options) => {
      const reminderId = reminder.id;
      const result = await saveChange(markDone(reminderId, options));
      if (!result.isSaved) {
        return false;
      }
      const completionId = result.value;
      const addNoteAction: LabelledAction = {
        label: t('reminder.done.addNote'),
        onPress: () => navigation.navigate('EditCompletion', { reminderId, completionId }),
      };
      const undoAction: LabelledAction = {
        label: t('common.undo'),
        onPress: () => saveChange(removeCompletion(reminderId, completionId)),
      };
      device.playHapticTick();
      showToast(
        t('reminder.done.saved', { name: formatShortName(getItemName(reminder)) }),
        options?.note ? [undoAction] : [addNoteAction, undoAction],
      );
      return true;
    },
    [device, navigation, saveChange, t],
  );
}
