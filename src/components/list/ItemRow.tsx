import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IndicatorColors, Sizes, Spacing } from '../../constants/theme';
import type { CalendarEntry } from '../../domain/calendar/buildMonthEntries';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { getSnoozedDate } from '../../domain/items/dueDate';
import { getItemName } from '../../domain/items/item';
import { getCycleProgress } from '../../domain/items/status';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { selectToday } from '../../store/device/clockSlice';
import { selectStatusLabel } from '../../store/list/listSelectors';
import {
  AppText,
  Card,
  Icon,
  IconButton,
  type IconName,
  IconTile,
  ProgressBar,
  Touchable,
} from '../common';
import { formatItemDetail } from './formatItemDetail';
import { SnoozeSwipeable } from './SnoozeSwipeable';
import type { RowActions } from './useRowActions';

function getIcon({ item, status }: CalendarEntry, isSnoozed: boolean): IconName {
  if (isSnoozed) {
    return 'alarm-snooze';
  }
  if (item.type === 'warranty') {
    return status === 'expired' ? 'shield-off-outline' : 'shield-check-outline';
  }
  return item.kind === 'repeating' ? 'autorenew' : 'bell-outline';
}

interface ItemRowProps {
  summary: CalendarEntry;
  actions: RowActions;
}

export const ItemRow = memo(function MemoizedItemRow({
  summary,
  actions,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const currentStatusLabel = useAppSelector(state => selectStatusLabel(state, summary));
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;

  const { item, color, status, isProjected = false } = summary;
  const name = getItemName(item);
  const hasProgress = !isProjected && (item.type === 'warranty' || item.kind === 'repeating');
  const isDone = status === 'done';
  const canToggleDone = item.type === 'reminder' && !isProjected;
  const canSnooze = canToggleDone && !isDone;
  const isSnoozed = canSnooze && getSnoozedDate(item, deviceTimeZone) !== null;
  const hasReceipt = item.type === 'warranty' && item.receiptKey !== null;
  const statusLabel = isProjected ? t('home.row.projected') : currentStatusLabel;
  const details = compact([
    isSnoozed && t('home.row.snoozed'),
    formatItemDetail(summary, today, language),
  ]);
  const labelParts = [name, statusLabel, ...details, hasReceipt && t('home.row.hasReceipt')];

  return (
    <SnoozeSwipeable isEnabled={canSnooze} onSnooze={() => actions.openSnooze(item)}>
      <Card style={styles.card}>
        <Touchable
          aria-label={compact(labelParts).join(', ')}
          accessibilityActions={
            canSnooze ? [{ name: 'snooze', label: t('reminder.snooze.action') }] : []
          }
          onAccessibilityAction={() => actions.openSnooze(item)}
          onPress={() => actions.openDetail(item)}
          style={styles.content}
        >
          {!isLargeText && <IconTile icon={getIcon(summary, isSnoozed)} tone={color} />}
          <View style={[styles.texts, isLargeText && styles.withoutIcon]}>
            <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
              <AppText variant="captionStrong" color={color}>
                {statusLabel}
              </AppText>
              {details.map(detail => ` · ${detail}`)}
            </AppText>
            {hasProgress && (
              <View style={[styles.progress, !canToggleDone && !hasReceipt && styles.inset]}>
                <ProgressBar
                  progress={getCycleProgress(summary, deviceTimeZone)}
                  color={IndicatorColors[color]}
                />
              </View>
            )}
          </View>
          {hasReceipt && (
            <View style={styles.receipt}>
              <Icon name="receipt-text-outline" color="textSecondary" />
            </View>
          )}
        </Touchable>
        {canToggleDone && (
          <IconButton
            variant="outline"
            color="textSecondary"
            icon={isDone ? 'restore' : 'check'}
            label={t(isDone ? 'home.row.reopen' : 'home.row.markDone', { name })}
            onPress={() => actions.toggleDone(item)}
          />
        )}
      </Card>
    </SnoozeSwipeable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: Spacing.sm + 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: Spacing.md,
    paddingLeft: Spacing.md,
  },
  texts: { flex: 1, marginLeft: Spacing.md, marginRight: Spacing.sm },
  withoutIcon: { marginLeft: 0 },
  progress: { marginTop: Spacing.xs + 2 },
  // Aligns the bar with those of the rows that end in a button or a receipt mark.
  inset: { marginRight: Sizes.touchTarget },
  receipt: { width: Sizes.touchTarget, alignItems: 'center' },
});
