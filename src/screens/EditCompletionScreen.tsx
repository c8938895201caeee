import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetLayout } from '../components/common';
import { MissingItem } from '../components/detail/MissingItem';
import { CompletionEditor } from '../components/reminder/CompletionEditor';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLanguage } from '../hooks/useLanguage';
import { formatDate } from '../i18n/formatDate';
import { selectCompletions } from '../store/history/historySelectors';
import type { RootScreenProps } from '../types/navigation';

export function EditCompletionScreen({
  navigation,
  route,
}: RootScreenProps<'EditCompletion'>): ReactNode {
  const { reminderId, completionId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const completions = useAppSelector(state => selectCompletions(state, reminderId));
  // Read once, so that the sheet keeps its content while it closes after a delete.
  const [completion] = useState(() => completions.find(({ id }) => id === completionId));
  const title = completion
    ? t('reminder.completion.title', { date: formatDate(completion.doneDate, 'full', language) })
    : t('detail.history.title');

  return (
    <SheetLayout title={title} onClose={navigation.goBack}>
      {completion ? <CompletionEditor completion={completion} /> : <MissingItem />}
    </SheetLayout>
  );
}
