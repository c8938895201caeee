import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Field, type FieldMessages } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldMessages {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  /** When given, a value can be removed. */
  onClear?: () => void;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field that shows its value as text and opens a picker when pressed. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { label, valueText, placeholder, icon, onClear, renderPicker, ...messages } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isClearable = onClear !== undefined && valueText !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} {...messages}>
      <InputFrame isFocused={isOpen} {...messages}>
        <Touchable
          aria-label={`${label}, ${valueText ?? placeholder}`}
          onPress={openPicker}
          style={styles.button}
        >
          <AppText color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
        {isOpen && renderPicker(() => setIsOpen(false))}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md + 2,
    paddingVertical: Spacing.sm,
  },
  text: { flex: 1 },
});
