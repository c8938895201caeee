import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText, Card, ProgressBar } from '../common';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import type { ReceiptFile } from './useReceiptFile';

interface ReceiptSummaryProps {
  file: ReceiptFile;
  title: string;
  captions: string[];
  /** From 0 to 1; shows a bar under the captions. */
  progress?: number;
  trailing?: ReactNode;
}

/** A card with a receipt's thumbnail and state. */
export function ReceiptSummary({
  file,
  title,
  captions,
  progress,
  trailing,
}: ReceiptSummaryProps): ReactNode {
  return (
    <Card style={styles.card}>
      <ReceiptThumbnail file={file} />
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          {captions.map(caption => (
            <AppText key={caption} variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ))}
        </View>
        {progress !== undefined && <ProgressBar progress={progress} label={title} />}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.md },
  content: { flex: 1, gap: Spacing.sm },
});
