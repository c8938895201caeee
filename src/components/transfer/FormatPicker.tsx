import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ExportFormat } from '../../store/transfer/exportData';
import { AppText, Icon, IconTile, Section } from '../common';
import { ChoiceCard } from './ChoiceCard';

const FORMATS = [
  { format: 'json', icon: 'code-json' },
  { format: 'csv', icon: 'table' },
] as const;

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('transfer.export.format')}>
      <View role="radiogroup" aria-label={t('transfer.export.format')} style={styles.group}>
        {FORMATS.map(({ format, icon }) => {
          const isSelected = format === value;
          const title = t(`transfer.export.${format}.title`);
          const description = t(`transfer.export.${format}.description`);
          return (
            <ChoiceCard
              key={format}
              label={`${title}, ${description}`}
              isSelected={isSelected}
              onPress={() => onChange(format)}
              style={styles.card}
            >
              <IconTile icon={icon} tone={isSelected ? 'primary' : 'neutral'} />
              <AppText variant="bodyStrong" style={styles.title}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
              <View style={styles.indicator}>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'primary' : 'switchTrack'}
                />
              </View>
            </ChoiceCard>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  card: {
    alignItems: 'flex-start',
    paddingHorizontal: Spacing.md + 2,
    paddingVertical: Spacing.md + 2,
  },
  title: { marginTop: Spacing.md, marginBottom: 2 },
  indicator: { position: 'absolute', top: Spacing.md, right: Spacing.md },
});
