import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../store/device/networkSlice';
import { loadReceipt } from '../../store/receipts/loadReceipt';
import { selectReceiptFileUri } from '../../store/receipts/receiptSlice';

export type ReceiptFile =
  | { status: 'ready'; uri: string }
  | { status: 'failed'; retry: () => void }
  | { status: 'loading' }
  | { status: 'offline' };

/** Loads the receipt `key`, and tries again when the connection returns. */
export function useReceiptFile(key: string): ReceiptFile {
  const dispatch = useAppDispatch();
  const uri = useAppSelector(state => selectReceiptFileUri(state, key));
  const isOnline = useAppSelector(selectIsOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrentLoad = true;
    setHasFailed(false);
    dispatch(loadReceipt(key)).catch(() => {
      if (isCurrentLoad) {
        setHasFailed(true);
      }
    });
    return () => {
      isCurrentLoad = false;
    };
  }, [dispatch, key, isOnline, retryCount]);

  if (uri) {
    return { status: 'ready', uri };
  }
  if (!hasFailed) {
    return { status: 'loading' };
  }
  return isOnline
    ? { status: 'failed', retry: () => setRetryCount(retryCount + 1) }
    : { status: 'offline' };
}
