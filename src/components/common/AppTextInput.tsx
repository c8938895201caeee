import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { Typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A frameless `TextInput` in the theme's font and colors that fills its row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // iOS colors its cursor with this property; Android would fill the selection opaquely.
      selectionColor={Platform.select({ ios: colors.primary })}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS would draw a single line below the vertical center.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
