import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { Notation, ParsedRow } from '../../domain/transfer/parsedFile';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Button, RowContent, Screen, ScreenFooter, ScreenHeader } from '../common';
import { NotationQuestions } from './NotationQuestions';
import { PreviewNotes } from './PreviewNotes';
import { PreviewRow } from './PreviewRow';
import { type PreviewTab, PreviewTabs } from './PreviewTabs';

/** Until the user chooses a tab, the first of these that has rows is shown. */
const DEFAULT_TABS: PreviewTab[] = ['newRows', 'rejectedRows', 'existingRows'];

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
  onChangeNotation: (notation: Notation) => void;
  onConfirm: () => void;
  onPickFile: () => void;
  onCancel: () => void;
}

export function ImportPreview({
  fileName,
  plan,
  onChangeNotation,
  onConfirm,
  onPickFile,
  onCancel,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [chosenTab, setChosenTab] = useState<PreviewTab | null>(null);
  const tab = chosenTab ?? DEFAULT_TABS.find(name => plan[name].length > 0) ?? 'newRows';
  useAnnouncement(t('transfer.preview.title'));

  return (
    <Screen>
      <ScreenHeader title={t('transfer.preview.title')} variant="close" onLeave={onCancel} />
      <FlashList<ParsedRow>
        data={plan[tab]}
        renderItem={({ item: row }) => <PreviewRow row={row} isNew={tab === 'newRows'} />}
        keyExtractor={row => String(row.rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <RowContent
              icon="file-document-outline"
              title={fileName}
              subtitle={t('transfer.preview.notSaved')}
            />
            <NotationQuestions plan={plan} onChange={onChangeNotation} />
            <PreviewNotes plan={plan} />
            <PreviewTabs plan={plan} value={tab} onChange={setChosenTab} />
          </View>
        }
        ListEmptyComponent={
          <AppText variant="small" color="textSecondary" align="center" style={styles.emptyText}>
            {t(`transfer.preview.${tab}.empty`)}
          </AppText>
        }
      />
      <ScreenFooter>
        {plan.newRows.length > 0 ? (
          <Button
            icon="check"
            label={t('transfer.preview.confirm', { count: plan.newRows.length })}
            isDisabled={plan.excessCount > 0}
            onPress={onConfirm}
            style={styles.button}
          />
        ) : (
          <Button
            variant="outline"
            icon="folder-open-outline"
            label={t('transfer.import.chooseAnother')}
            onPress={onPickFile}
            style={styles.button}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.lg },
  header: { gap: Spacing.sm, paddingBottom: Spacing.lg },
  emptyText: { padding: Spacing.xl },
  button: { flex: 1 },
});
