import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Colors } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';

/** The background with the top and side insets. The content or the tab bar pads the bottom. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
