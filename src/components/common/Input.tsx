import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import type { FieldMessages } from './Field';
import { InputFrame } from './InputFrame';

export interface InputProps extends AppTextInputProps, FieldMessages {
  label: string;
  /** A unit shown after the text. */
  suffix?: string;
  /** A button shown after the text. */
  trailing?: ReactNode;
}

/** A framed text input with no visible label. `TextField` adds the label and the message. */
export function Input({
  label,
  error,
  warning,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} error={error} warning={warning}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? warning}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix ? (
        <AppText color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: Spacing.md + 2, paddingVertical: Spacing.md },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  suffix: { maxWidth: '60%', paddingRight: Spacing.md + 2 },
});
