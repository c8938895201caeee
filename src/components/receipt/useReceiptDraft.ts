import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Warranty } from '../../domain/items/warranty';
import type { FiscalPurchase } from '../../domain/receipts/decodeFiscalQrCode';
import { matchReceiptError } from '../../domain/receipts/ReceiptError';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import { prepareReceiptPhoto } from '../../store/receipts/prepareReceiptPhoto';
import { saveWithReceipt } from '../../store/receipts/saveWithReceipt';
import type { Photo } from '../../types/receipts';

export type ReceiptFailure =
  'galleryDenied' | 'tooLarge' | 'unreadable' | 'offline' | 'notConfigured' | 'uploadFailed';

type ReceiptActivity =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; failure: ReceiptFailure };

interface DraftPhoto extends Photo {
  /** The values of the fiscal QR code that the camera saw. */
  purchase: FiscalPurchase | null;
}

/** Returns the URI of a temporary file, or null when the user cancels. */
type GetSourceUri = () => Promise<string | null>;

type SaveWarranty = (target: { itemId: string; receiptKey: string | null }) => Promise<unknown>;

export interface ReceiptDraft {
  /** The warranty's stored receipt, until the user removes it. `photo` takes precedence. */
  storedKey: string | null;
  /** A new photo, which stays on the phone until `submitReceipt`. */
  photo: DraftPhoto | null;
  activity: ReceiptActivity;
  isBusy: boolean;
  isDirty: boolean;
  attachPhoto: (getSourceUri: GetSourceUri, purchase: FiscalPurchase | null) => Promise<void>;
  removeReceipt: () => void;
  /**
   * Uploads a new photo and then calls `saveWarranty`, which must await its save. After a failed
   * upload it calls nothing, and `activity` holds the failure.
   */
  submitReceipt: (saveWarranty: SaveWarranty) => Promise<void>;
}

/** Holds a form's receipt. Pass the `warranty` that the form opened with, or none for a new one. */
export function useReceiptDraft(warranty?: Warranty): ReceiptDraft {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const { device, photos } = useServices();
  const [newItemId] = useState(() => device.createId());
  const [isRemoved, setIsRemoved] = useState(false);
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const [activity, setActivity] = useState<ReceiptActivity>({ status: 'idle' });
  const itemId = warranty?.id ?? newItemId;
  const initialKey = warranty?.receiptKey ?? null;
  const storedKey = isRemoved ? null : initialKey;

  useEffect(
    () => () => {
      if (photo) {
        photos.removeTemporaryFile(photo.uri);
      }
    },
    [photo, photos],
  );

  /** Reads the navigation state, because a discarded form stays mounted during its transition. */
  function isFormOpen(): boolean {
    return navigation.getState()?.routes.some(({ key }) => key === route.key) ?? false;
  }

  async function attachPhoto(
    getSourceUri: GetSourceUri,
    purchase: FiscalPurchase | null,
  ): Promise<void> {
    try {
      const sourceUri = await getSourceUri();
      if (sourceUri === null) {
        return;
      }
      setActivity({ status: 'preparing' });
      const newPhoto = await dispatch(prepareReceiptPhoto(sourceUri));
      if (!isFormOpen()) {
        await photos.removeTemporaryFile(newPhoto.uri);
        return;
      }
      setPhoto({ ...newPhoto, purchase });
      setActivity({ status: 'idle' });
    } catch (error) {
      const failure = matchReceiptError(error, 'galleryDenied', 'tooLarge') ?? 'unreadable';
      setActivity({ status: 'failed', failure });
    }
  }

  function removeReceipt(): void {
    setPhoto(null);
    setIsRemoved(true);
    setActivity({ status: 'idle' });
  }

  async function submitReceipt(saveWarranty: SaveWarranty): Promise<void> {
    if (!photo) {
      await saveWarranty({ itemId, receiptKey: storedKey });
      return;
    }
    const onProgress = (progress: number): void => setActivity({ status: 'uploading', progress });
    async function saveUnlessDiscarded(receiptKey: string): Promise<void> {
      if (isFormOpen()) {
        await saveWarranty({ itemId, receiptKey });
      }
    }
    try {
      onProgress(0);
      await dispatch(
        saveWithReceipt({ itemId, photo, onProgress, saveWarranty: saveUnlessDiscarded }),
      );
      setActivity({ status: 'idle' });
    } catch (error) {
      const failure = matchReceiptError(error, 'offline', 'notConfigured') ?? 'uploadFailed';
      setActivity({ status: 'failed', failure });
    }
  }

  return {
    storedKey,
    photo,
    activity,
    isBusy: activity.status === 'preparing' || activity.status === 'uploading',
    isDirty: photo !== null || storedKey !== initialKey,
    attachPhoto,
    removeReceipt,
    submitReceipt,
  };
}
