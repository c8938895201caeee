import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { MAX_URGENT_DAYS, MIN_URGENT_DAYS } from '../../domain/settings/settings';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSaveChange } from '../../hooks/useSaveChange';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { adjustUrgentDays } from '../../store/settings/settingsThunks';
import { IconButton, RowContent, RowGroup, Section } from '../common';

export function UrgentWindowSection(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const { urgentDays } = useAppSelector(selectSettings);

  async function changeWindow(dayCount: number): Promise<void> {
    const { isSaved } = await saveChange(adjustUrgentDays(dayCount));
    if (isSaved) {
      // A screen reader's focus stays on the button, whose label has no value.
      AccessibilityInfo.announceForAccessibility(
        t('settings.urgentWindow.daysAhead', { count: urgentDays + dayCount }),
      );
    }
  }

  return (
    <Section title={t('settings.urgentWindow.title')}>
      <RowGroup>
        <RowContent
          title={t('settings.urgentWindow.daysAhead', { count: urgentDays })}
          subtitle={t('settings.urgentWindow.explanation')}
          trailing={
            <View style={styles.buttons}>
              <IconButton
                variant="outline"
                icon="minus"
                label={t('settings.urgentWindow.decrease')}
                isDisabled={urgentDays <= MIN_URGENT_DAYS}
                onPress={() => changeWindow(-1)}
              />
              <IconButton
                variant="outline"
                icon="plus"
                label={t('settings.urgentWindow.increase')}
                isDisabled={urgentDays >= MAX_URGENT_DAYS}
                onPress={() => changeWindow(1)}
              />
            </View>
          }
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: Spacing.sm },
});
