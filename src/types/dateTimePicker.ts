/** The props of the system's date or time picker. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
