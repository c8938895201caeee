import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { switchDraftType } from '../../domain/forms/switchDraftType';
import type { ItemType } from '../../domain/items/item';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { type DiscardGuard, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveChange } from '../../hooks/useSaveChange';
import { entryTextChanged, selectEntryText } from '../../store/entry/entrySlice';
import type { AppThunk } from '../../store/types';
import type { ReminderFormSource } from '../../types/navigation';
import { showToast } from '../common/showToast';

const OTHER_FORM_ROUTES = { reminder: 'WarrantyForm', warranty: 'ReminderForm' } as const;

export interface FormTarget {
  type: ItemType;
  source: ReminderFormSource | undefined;
  /** True when another phone deleted the edited item, so that Save creates a new one. */
  isDeleted: boolean;
}

interface KeptValues {
  name: string;
  notes: string;
}

interface FormExit {
  guard: DiscardGuard;
  /** Leaves the form open when `change` was not saved. */
  saveAndClose: (change: AppThunk<Promise<unknown>>) => Promise<void>;
  /** Opens the other type's form with `keptValues`. It asks first when `hasOtherInput` would be lost. */
  switchType: (keptValues: KeptValues, hasOtherInput: boolean) => void;
}

function getSourceText(source: ReminderFormSource | undefined): string {
  if (source?.mode === 'review') {
    return source.draft.sourceText;
  }
  return source?.mode === 'text' ? source.text : '';
}

/** Returns the actions that close a reminder or warranty form. */
export function useFormExit(
  { type, source, isDeleted }: FormTarget,
  hasUnsavedInput: boolean,
): FormExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const language = useLanguage();
  const entryText = useAppSelector(selectEntryText);
  const guard = useDiscardGuard(hasUnsavedInput);
  const sourceText = getSourceText(source);

  async function saveAndClose(change: AppThunk<Promise<unknown>>): Promise<void> {
    const { isSaved } = await saveChange(change);
    if (!isSaved) {
      return;
    }
    if (entryText.trim() === sourceText.trim()) {
      dispatch(entryTextChanged(''));
    }
    guard.allowRemoval();
    // The detail of a deleted item lies beneath the form.
    navigation.dispatch(isDeleted ? StackActions.popToTop() : StackActions.pop());
    showToast(t(`form.${type}.saved`));
  }

  function switchType({ name, notes }: KeptValues, hasOtherInput: boolean): void {
    if (!hasOtherInput) {
      guard.allowRemoval();
    }
    const draft = switchDraftType(type, name, { sourceText, language });
    navigation.dispatch(
      StackActions.replace(OTHER_FORM_ROUTES[type], { mode: 'review', draft, notes }),
    );
  }

  return { guard, saveAndClose, switchType };
}
