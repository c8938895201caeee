import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { getItemName } from '../../domain/items/item';
import { isRejectedRow, type ParsedRow } from '../../domain/transfer/parsedFile';
import { useLanguage } from '../../hooks/useLanguage';
import { RowContent, RowGroup } from '../common';
import { formatRowDetail } from './formatRowDetail';

interface PreviewRowProps {
  row: ParsedRow;
  isNew: boolean;
}

export function PreviewRow({ row, isNew }: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View accessible style={styles.row}>
      <RowGroup>
        {isRejectedRow(row) ? (
          <RowContent
            icon="alert-circle-outline"
            tone="red"
            title={compact([
              t('transfer.preview.row', { rowNumber: row.rowNumber }),
              row.name,
            ]).join(': ')}
            subtitle={t(`transfer.problems.${row.problem.code}`, {
              column: row.problem.column ?? '',
              value: row.problem.value ?? '',
              limit: row.problem.limit ?? 0,
            })}
          />
        ) : (
          <RowContent
            icon={isNew ? 'plus' : 'check'}
            tone={isNew ? 'green' : 'neutral'}
            title={getItemName(row.item)}
            subtitle={formatRowDetail(row, language)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: Spacing.sm },
});
