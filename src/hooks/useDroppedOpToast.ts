import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/common/showToast';
import { pendingOpDropped } from '../store/sync/syncSlice';
import { useAppDispatch } from './useAppDispatch';

/** Tells the user about each change that the server refused. */
export function useDroppedOpToast(): void {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();

  useEffect(() => {
    const listener = {
      actionCreator: pendingOpDropped,
      effect: ({ payload: { itemName } }: ReturnType<typeof pendingOpDropped>) =>
        showErrorToast(
          itemName === null
            ? t('common.unnamedChangeRefused')
            : t('common.changeRefused', { name: itemName }),
        ),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, t]);
}
