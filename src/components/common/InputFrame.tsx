import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, IndicatorColors, Radius, Sizes } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import type { FieldMessages } from './Field';

interface InputFrameProps extends FieldMessages {
  isFocused: boolean;
  children: ReactNode;
}

/** The outlined box of an input. Its color shows focus, a warning or an error. */
export function InputFrame({ isFocused, error, warning, children }: InputFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        Boolean(warning) && styles.warning,
        Boolean(error) && styles.error,
      ]}
    >
      {children}
    </View>
  );
}

// A shadow thickens the outline, because a wider border would move the content.
const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      minHeight: Sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: Radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    warning: {
      borderColor: IndicatorColors.orange,
      boxShadow: `0 0 0 1px ${IndicatorColors.orange}`,
    },
    error: { borderColor: IndicatorColors.red, boxShadow: `0 0 0 1px ${IndicatorColors.red}` },
  });
