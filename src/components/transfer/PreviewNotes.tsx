import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ITEM_COUNT, MAX_WARRANTY_LENGTH } from '../../domain/items/limits';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectDefaultCurrency } from '../../store/items/selectDefaultCurrency';
import { Banner } from '../common';

interface PreviewNotesProps {
  plan: ImportPlan;
}

/** States what blocks the import, and where the saved items will differ from the file. */
export function PreviewNotes({ plan }: PreviewNotesProps): ReactNode {
  const { t } = useTranslation();
  const currency = useAppSelector(selectDefaultCurrency);
  const { newRows, unreadColumns, excessCount } = plan;
  const notes = compact([
    newRows.some(row => row.isLifetime) &&
      t('transfer.preview.lifetimeNote', { years: MAX_WARRANTY_LENGTH.years }),
    newRows.some(row => row.hasDefaultCurrency) && t('transfer.preview.currencyNote', { currency }),
    unreadColumns.length > 0 &&
      t('transfer.preview.unreadNote', { columns: unreadColumns.join(', ') }),
  ]);

  return (
    <>
      {excessCount > 0 && (
        <Banner
          tone="red"
          message={t('transfer.preview.excess', { count: excessCount, limit: MAX_ITEM_COUNT })}
        />
      )}
      {notes.length > 0 && (
        <Banner tone="primary" icon="information-outline" message={notes.join('\n')} />
      )}
    </>
  );
}
