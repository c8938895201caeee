import { useState } from 'react';
import type { Item } from '../../domain/items/item';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectItemById } from '../../store/items/itemSelectors';
import type { ReminderFormSource } from '../../types/navigation';

interface EditedItem {
  /** The item as it was when the form opened; undefined unless the form edits one. */
  initialItem: Item | undefined;
  isDeleted: boolean;
}

export function useEditedItem(source: ReminderFormSource | undefined): EditedItem {
  const isEditing = source?.mode === 'edit';
  const item = useAppSelector(state =>
    isEditing ? selectItemById(state, source.itemId) : undefined,
  );
  const [initialItem] = useState(item);
  return { initialItem, isDeleted: isEditing && item === undefined };
}
