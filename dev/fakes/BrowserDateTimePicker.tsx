import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { Button, Input, Sheet } from '../../src/components/common';
import { CALENDAR_DATE_FORMAT } from '../../src/domain/dates/calendarDate';
import { CLOCK_TIME_FORMAT } from '../../src/domain/dates/timeZone';
import type { DateTimePickerProps } from '../../src/types/dateTimePicker';

/** Takes the value as typed text, which works in a browser and in screen tests. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const format = mode === 'date' ? CALENDAR_DATE_FORMAT : CLOCK_TIME_FORMAT;
  const [text, setText] = useState(moment(initialValue).format(format));
  const value = moment(text, format, true);
  const isInRange = value.isBetween(minimumDate ?? value, maximumDate ?? value, 'day', '[]');

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <Input label={format} suffix={format} value={text} onChangeText={setText} autoFocus />
      <Button label="OK" isDisabled={!isInRange} onPress={() => onConfirm(value.toDate())} />
    </Sheet>
  );
}
