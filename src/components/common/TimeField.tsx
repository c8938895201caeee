import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ClockTime, deviceTimeZone } from '../../domain/dates/timeZone';
import { useServices } from '../../hooks/useServices';
import type { FieldMessages } from './Field';
import { PickerField } from './PickerField';

/** The picker needs a whole date. This one has no clock change, so every time exists on it. */
const REFERENCE_DATE = '2024-01-10';
const INITIAL_TIME = '09:00';

interface TimeFieldProps extends FieldMessages {
  label: string;
  value: ClockTime | null;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const initialTimestamp = deviceTimeZone.getTimestamp(REFERENCE_DATE, value ?? INITIAL_TIME);

  return (
    <PickerField
      {...fieldProps}
      icon="clock-outline"
      valueText={value}
      placeholder={t('common.chooseTime')}
      renderPicker={closePicker => (
        <DateTimePicker
          title={fieldProps.label}
          mode="time"
          initialValue={new Date(initialTimestamp)}
          onConfirm={date => {
            closePicker();
            onChange(deviceTimeZone.getTime(date.getTime()));
          }}
          onCancel={closePicker}
        />
      )}
    />
  );
}
