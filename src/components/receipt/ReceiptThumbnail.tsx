import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Colors, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common';
import { ReceiptImage } from './ReceiptImage';
import type { ReceiptFile } from './useReceiptFile';

interface ReceiptThumbnailProps {
  file: ReceiptFile;
}

export function ReceiptThumbnail({ file }: ReceiptThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      {file.status === 'ready' && <ReceiptImage uri={file.uri} style={StyleSheet.absoluteFill} />}
      {file.status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      {file.status === 'offline' && <Icon name="cloud-off-outline" color="textSecondary" />}
      {file.status === 'failed' && <Icon name="image-broken-variant" color="textSecondary" />}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      width: 58,
      height: 76,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: Spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.muted,
    },
  });
