import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText, Card } from '../common';

interface NotesCardProps {
  notes: string;
}

export function NotesCard({ notes }: NotesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {t('form.notes')}
      </AppText>
      <AppText selectable>{notes.trim()}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: Spacing.md + 2, paddingVertical: Spacing.md },
});
