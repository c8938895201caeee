import range from 'lodash/range';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { formatHour } from '../../domain/dates/timeZone';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ActionRow, AppText, Chip, Sheet } from '../common';

const HOURS = range(24);

interface MorningHourRowProps {
  hour: number;
  onChange: (hour: number) => void;
}

/** A settings row that shows `hour` and opens a sheet with all 24 in a grid. */
export function MorningHourRow({ hour: selectedHour, onChange }: MorningHourRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const title = t('notifications.morningHour');

  function selectHour(hour: number): void {
    setIsOpen(false);
    onChange(hour);
  }

  return (
    <>
      <ActionRow
        icon="weather-sunset-up"
        title={title}
        value={formatHour(selectedHour)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AppText variant="small" color="textSecondary">
          {t('notifications.morningHourExplanation')}
        </AppText>
        <View role="radiogroup" aria-label={title} style={styles.grid}>
          {HOURS.map(hour => (
            <Chip
              key={hour}
              label={formatHour(hour)}
              isSelected={hour === selectedHour}
              onPress={() => selectHour(hour)}
              style={[styles.cell, isLargeText && styles.wideCell]}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -Spacing.xs / 2 },
  cell: { width: '25%', paddingHorizontal: Spacing.xs / 2 },
  wideCell: { width: '50%' },
});
