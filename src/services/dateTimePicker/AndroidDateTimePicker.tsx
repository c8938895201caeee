import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_WEEKDAY_INDEX } from '../../domain/dates/calendarDate';
import type { DateTimePickerProps } from '../../types/dateTimePicker';

/** Opens the dialog once. The library's component would reset the selection on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: FIRST_WEEKDAY_INDEX,
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
