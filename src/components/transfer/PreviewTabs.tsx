import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../common';
import { ChoiceCard } from './ChoiceCard';

const TABS = [
  { tab: 'newRows', color: 'green' },
  { tab: 'existingRows', color: 'text' },
  { tab: 'rejectedRows', color: 'red' },
] as const;

export type PreviewTab = (typeof TABS)[number]['tab'];

interface PreviewTabsProps {
  plan: ImportPlan;
  value: PreviewTab;
  onChange: (tab: PreviewTab) => void;
}

/** Shows how many rows each outcome has, and selects the rows that the preview lists. */
export function PreviewTabs({ plan, value, onChange }: PreviewTabsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('transfer.preview.groups')} style={styles.group}>
      {TABS.map(({ tab, color }) => {
        const title = t(`transfer.preview.${tab}.title`);
        const rowCount = plan[tab].length;
        return (
          <ChoiceCard
            key={tab}
            label={`${title}: ${rowCount}`}
            isSelected={tab === value}
            onPress={() => onChange(tab)}
          >
            <AppText variant="cardTitle" color={rowCount > 0 ? color : 'textSecondary'}>
              {rowCount.toLocaleString(language)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {title}
            </AppText>
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
});
