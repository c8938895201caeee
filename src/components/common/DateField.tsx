import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateWithDayName } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { DatePicker } from './DatePicker';
import type { FieldMessages } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldMessages {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  placeholder?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function DateField(props: DateFieldProps): ReactNode {
  const { value, onChange, placeholder, minDate, maxDate, ...fieldProps } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      valueText={value && formatDateWithDayName(value, today, language)}
      placeholder={placeholder ?? t('common.chooseDate')}
      renderPicker={closePicker => (
        <DatePicker
          title={props.label}
          initialDate={value ?? today}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={date => {
            closePicker();
            onChange(date);
          }}
          onCancel={closePicker}
        />
      )}
    />
  );
}
