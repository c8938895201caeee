import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/common/showToast';
import { MAX_ITEM_COUNT } from '../domain/items/limits';
import { ItemLimitError } from '../domain/items/ItemLimitError';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppDispatch';

type SaveResult<Value> = { isSaved: true; value: Value } | { isSaved: false };
type SaveChange = <Value>(change: AppThunk<Promise<Value>>) => Promise<SaveResult<Value>>;

/** Returns a function that dispatches a change and shows a toast when it was not saved. */
export function useSaveChange(): SaveChange {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();

  return useCallback<SaveChange>(
    async change => {
      try {
        return { isSaved: true, value: await dispatch(change) };
      } catch (error) {
        showErrorToast(
          error instanceof ItemLimitError
            ? t('common.itemLimit', { limit: MAX_ITEM_COUNT })
            : t('common.saveFailed'),
        );
        return { isSaved: false };
      }
    },
    [dispatch, t],
  );
}
