import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from './DetailRow';

interface UrgentDaysRowProps {
  urgentDays: number;
}

export function UrgentDaysRow({ urgentDays }: UrgentDaysRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t('form.urgentDays')}
      value={t('settings.urgentWindow.daysAhead', { count: urgentDays })}
    />
  );
}
