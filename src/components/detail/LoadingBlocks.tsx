import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Skeleton } from '../common';

interface LoadingBlocksProps {
  heights: number[];
}

export function LoadingBlocks({ heights }: LoadingBlocksProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('detail.loading')} style={styles.blocks}>
      {heights.map((height, index) => (
        <Skeleton key={index} width="100%" height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: Spacing.md },
});
