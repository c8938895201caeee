import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTintColor, Radius, Spacing } from '../../constants/theme';
import type { ItemSummary } from '../../domain/items/status';
import { isLongExpired } from '../../domain/items/warrantyCountdown';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTheme } from '../../hooks/useTheme';
import { selectStatusLabel } from '../../store/list/listSelectors';
import { AppText } from '../common';

interface StatusPillProps {
  summary: ItemSummary;
}

export function StatusPill({ summary }: StatusPillProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statusLabel = useAppSelector(state => selectStatusLabel(state, summary));
  const tone = summary.color === 'neutral' ? 'primary' : summary.color;

  function getLabel(): string {
    if (summary.item.type === 'warranty' && summary.status === 'ok') {
      return t('detail.underWarranty');
    }
    return isLongExpired(summary) ? t('detail.expired') : statusLabel;
  }

  return (
    <View style={[styles.pill, { backgroundColor: getTintColor(colors, tone) }]}>
      <AppText variant="captionStrong" color={tone}>
        {getLabel()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: Spacing.sm + 2,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.button,
  },
});
