import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetLayout } from '../components/common';
import { MissingItem } from '../components/detail/MissingItem';
import { SnoozeChoices } from '../components/reminder/SnoozeChoices';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectItemById } from '../store/items/itemSelectors';
import type { RootScreenProps } from '../types/navigation';

export function SnoozeScreen({ navigation, route }: RootScreenProps<'Snooze'>): ReactNode {
  const { t } = useTranslation();
  const item = useAppSelector(state => selectItemById(state, route.params.reminderId));

  // Both taps of a double tap can start a save, and a second goBack would close the screen beneath.
  function closeAfterSave(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SheetLayout title={t('reminder.snooze.title')} onClose={navigation.goBack}>
      {item?.type === 'reminder' ? (
        <SnoozeChoices reminder={item} onSnoozed={closeAfterSave} />
      ) : (
        <MissingItem />
      )}
    </SheetLayout>
  );
}
