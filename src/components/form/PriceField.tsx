import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { WarrantyControlProps } from '../../types/forms';
import { Field, Input } from '../common';

export function PriceField({ control }: WarrantyControlProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const amount = useController({
    control,
    name: 'price.amount',
    rules: { deps: 'price.currency' },
  });
  const currency = useController({ control, name: 'price.currency' });
  const amountError = amount.fieldState.error?.message;
  const currencyError = currency.fieldState.error?.message;

  return (
    <Field label={t('form.price')} error={amountError ?? currencyError}>
      <View style={styles.row}>
        <View style={isLargeText ? styles.fullWidth : styles.amount}>
          <Input
            ref={amount.field.ref}
            label={t('form.price')}
            placeholder={t('common.optional')}
            value={amount.field.value}
            onChangeText={amount.field.onChange}
            error={amountError}
            inputMode="decimal"
            returnKeyType="done"
          />
        </View>
        <View style={styles.currency}>
          <Input
            ref={currency.field.ref}
            label={t('form.currency')}
            value={currency.field.value}
            onChangeText={currency.field.onChange}
            error={currencyError}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  amount: { flex: 5 },
  fullWidth: { width: '100%' },
  currency: { flex: 3 },
});
