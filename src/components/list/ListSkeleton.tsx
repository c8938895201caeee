import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { Card, Skeleton } from '../common';

const NAME_WIDTHS = ['70%', '55%', '80%', '45%', '65%'] as const;

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('home.loading')} style={styles.list}>
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.texts}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="40%" height={12} />
            <Skeleton width="100%" height={4} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.md },
  texts: { flex: 1, gap: Spacing.sm },
});
