import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../domain/items/item';
import { useLanguage } from '../../hooks/useLanguage';
import { RowContent, RowGroup, Section } from '../common';

interface ExportContentsProps {
  items: Item[];
  hasHistory: boolean;
}

export function ExportContents({ items, hasHistory }: ExportContentsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reminder: reminderCount = 0, warranty: warrantyCount = 0 } = countBy(items, 'type');
  return (
    <Section title={t('transfer.export.contents')}>
      <RowGroup>
        <RowContent
          icon="autorenew"
          title={t('transfer.export.reminders')}
          value={reminderCount.toLocaleString(language)}
        />
        <RowContent
          icon="shield-check-outline"
          title={t('transfer.export.warranties')}
          value={warrantyCount.toLocaleString(language)}
        />
        <RowContent
          icon="history"
          tone={hasHistory ? 'primary' : 'neutral'}
          title={t('transfer.export.history')}
          value={t(hasHistory ? 'transfer.export.included' : 'transfer.export.notIncluded')}
        />
        <RowContent
          icon="image-off-outline"
          tone="neutral"
          title={t('transfer.export.photos')}
          value={t('transfer.export.notIncluded')}
        />
      </RowGroup>
    </Section>
  );
}
