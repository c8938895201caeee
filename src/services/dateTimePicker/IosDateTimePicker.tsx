import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../../types/dateTimePicker';

/** Both locales have 24-hour time and weeks that start on Monday. */
const PICKER_LOCALES = { en: 'en_GB', sr: 'sr_Latn_RS' };

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <NativeDateTimePicker
        accessibilityLabel={title}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={PICKER_LOCALES[language]}
        accentColor={colors.primary}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
      <Button label={t('common.confirm')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
