import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colors, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';

/** The row of buttons at the bottom of a screen. Give the main one `flexGrow: 1`. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.buttons} {...props} />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: Spacing.md,
      paddingHorizontal: Spacing.lg,
      paddingVertical: Spacing.md,
    },
  });
