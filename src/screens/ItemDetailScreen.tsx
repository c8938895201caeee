import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen, showToast } from '../components/common';
import { DetailHeader } from '../components/detail/DetailHeader';
import { MissingItem } from '../components/detail/MissingItem';
import { ReminderActions } from '../components/detail/ReminderActions';
import { ReminderDetails } from '../components/detail/ReminderDetails';
import { SummaryCard } from '../components/detail/SummaryCard';
import { WarrantyDetails } from '../components/detail/WarrantyDetails';
import { ShareProofButton } from '../components/receipt/ShareProofButton';
import type { Item } from '../domain/items/item';
import { useAppSelector } from '../hooks/useAppSelector';
import { useSaveChange } from '../hooks/useSaveChange';
import { selectItemById } from '../store/items/itemSelectors';
import { deleteItem } from '../store/items/itemThunks';
import type { RootScreenProps } from '../types/navigation';

export function ItemDetailScreen({ navigation, route }: RootScreenProps<'ItemDetail'>): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  // Keeps the content on screen during the transition that follows a delete.
  const [deletedItem, setDeletedItem] = useState<Item>();
  const item = useAppSelector(state => selectItemById(state, route.params.itemId)) ?? deletedItem;

  async function deleteAndClose(target: Item): Promise<void> {
    setDeletedItem(target);
    const { isSaved } = await saveChange(deleteItem(target.id));
    if (isSaved) {
      navigation.goBack();
      showToast(t(`detail.${target.type}.deleted`));
    } else {
      setDeletedItem(undefined);
    }
  }

  if (!item) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('detail.title')} />}>
        <MissingItem />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      // A link to another item reuses this route, and must not inherit its sheet or scroll offset.
      key={item.id}
      header={<DetailHeader item={item} onDelete={() => deleteAndClose(item)} />}
      footer={
        item.type === 'reminder' ? (
          <ReminderActions reminder={item} />
        ) : (
          <ShareProofButton warranty={item} />
        )
      }
    >
      <SummaryCard item={item} />
      {item.type === 'reminder' ? (
        <ReminderDetails reminder={item} />
      ) : (
        <WarrantyDetails warranty={item} />
      )}
    </ScrollScreen>
  );
}
