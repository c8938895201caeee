import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState, ProgressState } from '../common';
import { ImportIntro } from './ImportIntro';
import type { ImportState } from './useImport';

interface ImportStepProps {
  state: Exclude<ImportState, { step: 'preview' }>;
}

function ImportResult(props: ComponentProps<typeof EmptyState>): ReactNode {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <EmptyState {...props} />;
}

/** The content of every step but the preview, which has a layout of its own. */
export function ImportStep({ state }: ImportStepProps): ReactNode {
  const { t } = useTranslation();

  switch (state.step) {
    case 'intro':
    case 'picking':
      return <ImportIntro />;
    case 'reading':
      return <ProgressState title={t('transfer.import.reading')} />;
    case 'saving':
      return (
        <ProgressState
          title={t('transfer.import.saving', { count: state.plan.newRows.length })}
          progress={state.progress}
        />
      );
    case 'failed':
      return (
        <ImportResult
          icon="file-alert-outline"
          tone="red"
          title={t('transfer.import.failedTitle')}
          message={t(`transfer.failures.${state.failure.code}`, {
            limit: state.failure.limit ?? 0,
            rowNumber: state.failure.rowNumber ?? 0,
          })}
        />
      );
    case 'done':
      return (
        <ImportResult
          icon="check"
          tone="green"
          title={t('transfer.import.done', { count: state.plan.newRows.length })}
          message={
            state.plan.rejectedRows.length > 0
              ? t('transfer.import.doneWithRejected', { count: state.plan.rejectedRows.length })
              : t('transfer.import.doneMessage')
          }
        />
      );
  }
}
