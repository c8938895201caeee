import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WarrantyControlProps } from '../../types/forms';
import { FormTextField } from './FormTextField';
import { MoreOptions } from './MoreOptions';
import { PriceField } from './PriceField';
import { UrgentDaysField } from './UrgentDaysField';

export function WarrantyOptions({ control }: WarrantyControlProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWatch({ control, name: ['serialNumber', 'price.amount', 'urgentDays'] });

  return (
    <MoreOptions hasValues={texts.some(text => text !== '')}>
      <FormTextField
        control={control}
        name="serialNumber"
        label={t('form.serialNumber')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PriceField control={control} />
      <UrgentDaysField control={control} name="urgentDays" />
    </MoreOptions>
  );
}
