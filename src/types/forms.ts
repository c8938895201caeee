import type { Control } from 'react-hook-form';
import type { ReminderFormValues } from '../domain/forms/reminderForm';
import type { WarrantyFormFields, WarrantyFormValues } from '../domain/forms/warrantyForm';
import type { ReminderFields } from '../domain/items/reminder';

/** The props of a part of the reminder form. */
export interface ReminderControlProps {
  control: Control<ReminderFormValues, unknown, ReminderFields>;
}

/** The props of a part of the warranty form. */
export interface WarrantyControlProps {
  control: Control<WarrantyFormValues, unknown, WarrantyFormFields>;
}
