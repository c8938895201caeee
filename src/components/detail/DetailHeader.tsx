import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemName, type Item } from '../../domain/items/item';
import { ConfirmSheet, IconButton, ScreenHeader } from '../common';

const FORM_ROUTES = { reminder: 'ReminderForm', warranty: 'WarrantyForm' } as const;

interface DetailHeaderProps {
  item: Item;
  /** Called once the user has confirmed. */
  onDelete: () => void;
}

export function DetailHeader({ item, onDelete }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScreenHeader title={t(`detail.${item.type}.title`)}>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate(FORM_ROUTES[item.type], { mode: 'edit', itemId: item.id })
        }
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`detail.${item.type}.deleteTitle`)}
        message={t(`detail.${item.type}.deleteMessage`, { name: getItemName(item) })}
        confirmLabel={t(`detail.${item.type}.delete`)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenHeader>
  );
}
