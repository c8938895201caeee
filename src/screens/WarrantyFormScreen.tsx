import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { type ReactNode, useMemo, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../components/form/FormDateField';
import { FormTextField } from '../components/form/FormTextField';
import { ItemFormLayout } from '../components/form/ItemFormLayout';
import { ScrollTarget, type ScrollTargetRef } from '../components/form/ScrollTarget';
import { useEditedItem } from '../components/form/useEditedItem';
import { type FormTarget, useFormExit } from '../components/form/useFormExit';
import { useValidationContext } from '../components/form/useValidationContext';
import { WarrantyLengthSection } from '../components/form/WarrantyLengthSection';
import { WarrantyOptions } from '../components/form/WarrantyOptions';
import { ReceiptField } from '../components/receipt/ReceiptField';
import { useReceiptDraft } from '../components/receipt/useReceiptDraft';
import { isBlank } from '../domain/forms/fieldSchemas';
import { getPriceValues, type PriceValues } from '../domain/forms/priceForm';
import {
  createWarrantyFormSchema,
  getDraftWarrantyValues,
  getSavedWarrantyValues,
  isWarrantyIncomplete,
} from '../domain/forms/warrantyForm';
import { getChangedFields } from '../domain/items/changedFields';
import type { WarrantyFields } from '../domain/items/warranty';
import type { FiscalPurchase } from '../domain/receipts/decodeFiscalQrCode';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectToday } from '../store/device/clockSlice';
import { createWarranty, updateWarranty } from '../store/items/itemThunks';
import { selectDefaultCurrency } from '../store/items/selectDefaultCurrency';
import type { RootScreenProps } from '../types/navigation';

export function WarrantyFormScreen({
  route: { params: source },
}: RootScreenProps<'WarrantyForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(selectDefaultCurrency);
  const validationContext = useValidationContext();
  const { initialItem, isDeleted } = useEditedItem(source);
  const saved = initialItem?.type === 'warranty' ? initialItem : undefined;
  const review = source?.mode === 'review' ? source : undefined;
  const draftFields = review?.draft.type === 'warranty' ? review.draft.fields : {};
  const receipt = useReceiptDraft(isDeleted ? undefined : saved);
  const receiptFieldRef = useRef<ScrollTargetRef>(null);
  const scannedValues = useRef<{ purchaseDate?: string; price?: PriceValues }>({});
  const target: FormTarget = { type: 'warranty', source, isDeleted };

  const schema = useMemo(
    () => createWarrantyFormSchema(saved, validationContext),
    [saved, validationContext],
  );
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: saved
      ? getSavedWarrantyValues(saved, currency)
      : { ...getDraftWarrantyValues(draftFields, today, currency), notes: review?.notes ?? '' },
  });
  const isIncomplete = useWatch({ control, compute: isWarrantyIncomplete });
  const hasOtherInput =
    receipt.isDirty ||
    Object.keys(formState.dirtyFields).some(name => name !== 'product' && name !== 'notes');
  const isPurchaseDateDefault =
    !formState.touchedFields.purchaseDate && !saved && !draftFields.purchaseDate;
  const { guard, saveAndClose, switchType } = useFormExit(
    target,
    formState.isDirty || receipt.isDirty,
  );

  const submitForm = handleSubmit(fields => {
    if (receipt.photo) {
      // The field shows the progress of the upload, and its failure.
      receiptFieldRef.current?.focus();
    }
    return receipt.submitReceipt(({ itemId, receiptKey }) =>
      saveAndClose(
        saved && !isDeleted
          ? updateWarranty(
              itemId,
              getChangedFields<WarrantyFields>(saved, { ...fields, receiptKey }),
            )
          : createWarranty({ ...fields, receiptKey }, itemId),
      ),
    );
  });

  /** Fills each field that is unset or still holds the value of an earlier scan. */
  function applyScan({ purchaseDate, price }: FiscalPurchase): void {
    const scanned = scannedValues.current;
    if (isPurchaseDateDefault || getValues('purchaseDate') === scanned.purchaseDate) {
      scanned.purchaseDate = purchaseDate;
      setValue('purchaseDate', purchaseDate, { shouldDirty: true, shouldTouch: true });
    }
    if (isBlank(getValues('price.amount')) || isEqual(getValues('price'), scanned.price)) {
      scanned.price = getPriceValues(price);
      setValue('price', getPriceValues(price), { shouldDirty: true });
    }
  }

  return (
    <ItemFormLayout
      target={target}
      guard={guard}
      isIncomplete={isIncomplete}
      isBusy={formState.isSubmitting || receipt.isBusy}
      isLocked={receipt.activity.status === 'uploading'}
      onSubmit={submitForm}
      onSwitchType={() =>
        switchType({ name: getValues('product'), notes: getValues('notes') }, hasOtherInput)
      }
    >
      <FormTextField
        control={control}
        name="product"
        label={t('form.product')}
        placeholder={t('form.productPlaceholder')}
        autoFocus={source === undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('store')}
        isRequired
      />
      <FormTextField
        control={control}
        name="store"
        label={t('form.store')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
      />
      <FormDateField
        control={control}
        name="purchaseDate"
        label={t('form.purchaseDate')}
        maxDate={today}
        warning={review && isPurchaseDateDefault ? t('form.purchaseDateHint') : undefined}
      />
      <WarrantyLengthSection control={control} />
      <ScrollTarget ref={receiptFieldRef}>
        <ReceiptField draft={receipt} onRetry={submitForm} onScan={applyScan} />
      </ScrollTarget>
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('common.optional')}
        multiline
      />
      <WarrantyOptions control={control} />
    </ItemFormLayout>
  );
}
