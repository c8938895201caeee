import type { ComponentType } from 'react';
import type { AccountServices } from './account';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Device } from './device';
import type { DraftApi } from './drafts';
import type { ExtensionServices } from './extensions';
import type { NotificationServices } from './notifications';
import type { ReceiptServices } from './receipts';
import type { SyncServices } from './sync';
import type { TransferServices } from './transfer';

/** Everything outside the JavaScript runtime. Each entry hands the app its own implementations. */
export interface Services
  extends
    AccountServices,
    ExtensionServices,
    NotificationServices,
    ReceiptServices,
    SyncServices,
    TransferServices {
  device: Device;
  draftApi: DraftApi;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
