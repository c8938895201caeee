import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { previewExpiryDate } from '../../domain/forms/warrantyForm';
import { LENGTH_UNITS } from '../../domain/items/warranty';
import type { WarrantyControlProps } from '../../types/forms';
import { ChipGroup } from '../common';
import { DatePreview } from './DatePreview';
import { DurationField } from './DurationField';

const PRESETS = ['1', '2', '3', '5'].map(count => ({ count, unit: 'years' as const }));

/** The length of a warranty, its presets, and the expiry date that it gives. */
export function WarrantyLengthSection({ control }: WarrantyControlProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'duration' });
  const purchaseDate = useWatch({ control, name: 'purchaseDate' });
  const expiryDate = previewExpiryDate(purchaseDate, field.value, t);

  return (
    <>
      <DurationField
        control={control}
        name={field.name}
        label={t('form.warrantyLength')}
        units={LENGTH_UNITS}
      />
      <ChipGroup
        label={t('form.lengthPresets')}
        choices={PRESETS.map(preset => ({
          value: preset,
          label: t('form.presetYears', { count: Number(preset.count) }),
        }))}
        value={PRESETS.find(preset => isEqual(preset, field.value)) ?? null}
        onChange={field.onChange}
      />
      {expiryDate !== null && <DatePreview subject="warranty" date={expiryDate} />}
    </>
  );
}
