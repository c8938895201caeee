import type { ReactNode } from 'react';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { type ClockTime, deviceTimeZone } from '../../domain/dates/timeZone';
import { useServices } from '../../hooks/useServices';

interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

function createLocalDate(date: CalendarDate, time: ClockTime): Date {
  return new Date(deviceTimeZone.getTimestamp(date, time));
}

/** The system's date picker in calendar dates. It is open for as long as it is mounted. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { title, initialDate, minDate, maxDate, onConfirm, onCancel } = props;
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      title={title}
      mode="date"
      initialValue={createLocalDate(initialDate, '12:00')}
      minimumDate={minDate ? createLocalDate(minDate, '00:00') : undefined}
      maximumDate={maxDate ? createLocalDate(maxDate, '23:59') : undefined}
      onConfirm={value => onConfirm(deviceTimeZone.getDate(value.getTime()))}
      onCancel={onCancel}
    />
  );
}
