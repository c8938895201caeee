import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../../constants/theme';

interface CameraLayoutProps {
  picture: ReactNode;
  message: ReactNode;
  /** The row of controls. */
  children: ReactNode;
}

/** Gives the viewfinder and the captured photo the same position. */
export function CameraLayout({ picture, message, children }: CameraLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.footer}>
        <View style={styles.message}>{message}</View>
        <View style={styles.controls}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  footer: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.md },
  message: { minHeight: 64, justifyContent: 'center' },
  controls: {
    minHeight: 76,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: Spacing.md,
  },
});
