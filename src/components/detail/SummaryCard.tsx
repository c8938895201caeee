import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IndicatorColors, Spacing } from '../../constants/theme';
import { getItemName, type Item } from '../../domain/items/item';
import { getCycleProgress, summarizeItem } from '../../domain/items/status';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { formatDueDate } from '../../i18n/formatDueDate';
import { selectStatusContext } from '../../store/list/listSelectors';
import { AppText, Card } from '../common';
import { CountdownLabel } from './CountdownLabel';
import { ProgressRing } from './ProgressRing';
import { StatusPill } from './StatusPill';

/** A longer name would take more than three lines beside the ring, so it goes above. */
const MAX_INLINE_NAME_LENGTH = 28;

interface SummaryCardProps {
  item: Item;
}

export function SummaryCard({ item }: SummaryCardProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const statusContext = useAppSelector(selectStatusContext);
  const isLargeText = useIsLargeText();
  const summary = summarizeItem(item, statusContext);
  const name = getItemName(item);
  const isNameInline = !isLargeText && name.length <= MAX_INLINE_NAME_LENGTH;
  const title = (
    <AppText role="heading" variant="cardTitle" selectable>
      {name}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      {!isNameInline && title}
      <View style={styles.row}>
        <ProgressRing
          progress={getCycleProgress(summary, statusContext.timeZone)}
          color={summary.color === 'neutral' ? colors.primary : IndicatorColors[summary.color]}
        >
          <CountdownLabel summary={summary} />
        </ProgressRing>
        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
          {isNameInline && title}
          <StatusPill summary={summary} />
          <AppText variant="caption" color="textSecondary">
            {formatDueDate(summary, { ...statusContext, language })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.lg },
  texts: { flexGrow: 1, flexBasis: 0, gap: Spacing.sm },
  fullWidth: { flexBasis: '100%' },
});
