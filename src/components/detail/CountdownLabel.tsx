import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemSummary } from '../../domain/items/status';
import { getWarrantyCountdown } from '../../domain/items/warrantyCountdown';
import { AppText, Icon } from '../common';

const ICON_SIZE = 40;

interface CountdownLabelProps {
  summary: ItemSummary;
}

/** The center of the ring. Its size is fixed; the scalable text beside it gives the status and date. */
export function CountdownLabel({ summary }: CountdownLabelProps): ReactNode {
  const { t } = useTranslation();
  const { item, status, daysLeft } = summary;
  if (status === 'done') {
    return <Icon name="check-bold" size={ICON_SIZE} color="green" />;
  }
  if (status === 'expired') {
    return <Icon name="shield-off-outline" size={ICON_SIZE} color="red" />;
  }
  if (daysLeft === 0) {
    return (
      <AppText variant="cardTitle" allowFontScaling={false}>
        {t('common.today')}
      </AppText>
    );
  }

  const { count, unit } =
    item.type === 'warranty'
      ? getWarrantyCountdown(summary)
      : { count: Math.abs(daysLeft), unit: 'days' as const };
  return (
    <>
      <AppText variant="title" allowFontScaling={false}>
        {count}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        style={styles.caption}
      >
        {t(`detail.countdown.${status === 'overdue' ? 'daysOverdue' : (`${unit}Left` as const)}`, {
          count,
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: 70, fontSize: 12, lineHeight: 14 },
});
