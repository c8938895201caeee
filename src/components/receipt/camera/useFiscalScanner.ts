import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { deviceTimeZone } from '../../../domain/dates/timeZone';
import {
  decodeFiscalQrCode,
  type FiscalPurchase,
} from '../../../domain/receipts/decodeFiscalQrCode';
import { useServices } from '../../../hooks/useServices';

interface FiscalScanner {
  /** The values of the last fiscal QR code. They stay after the code has left the frame. */
  purchase: FiscalPurchase | null;
  /** Ignores any other QR code. */
  readQrCode: (text: string) => void;
}

export function useFiscalScanner(): FiscalScanner {
  const { device } = useServices();
  const [purchase, setPurchase] = useState<FiscalPurchase | null>(null);

  function readQrCode(text: string): void {
    const decodedPurchase = decodeFiscalQrCode(text, device.getNow(), deviceTimeZone);
    if (decodedPurchase && !isEqual(decodedPurchase, purchase)) {
      setPurchase(decodedPurchase);
      device.playHapticTick();
    }
  }

  return { purchase, readQrCode };
}
