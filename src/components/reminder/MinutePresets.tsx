import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Colors, Radius, Spacing } from '../../constants/theme';
import { QUICK_REMINDER_MINUTES } from '../../domain/forms/quickReminderForm';
import { useStyles } from '../../hooks/useStyles';
import { AppText, Touchable } from '../common';

interface MinutePresetsProps {
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutePresets({ value, onChange }: MinutePresetsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={t('reminder.quick.delay')} style={styles.row}>
      {QUICK_REMINDER_MINUTES.map(minutes => {
        const isSelected = minutes === value;
        return (
          <Touchable
            key={minutes}
            role="radio"
            aria-label={t('reminder.quick.minutes', { minutes })}
            aria-checked={isSelected}
            onPress={() => onChange(minutes)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <AppText variant="cardTitle" color={isSelected ? 'onPrimary' : 'text'}>
              {minutes}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {t('reminder.quick.minutesUnit')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: Spacing.sm },
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: Spacing.md,
      borderRadius: Radius.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
