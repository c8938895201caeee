import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { CalendarUnit } from '../../domain/dates/calendarDate';
import type { DurationValues } from '../../domain/forms/durationSchema';
import { isBlank } from '../../domain/forms/fieldSchemas';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Field, Input, SegmentedControl } from '../common';
import { type FormFieldProps, useFormField } from './useFormField';

interface DurationFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  DurationValues
> {
  label: string;
  units: readonly CalendarUnit[];
}

/** A required count beside the choice of its unit. */
export function DurationField<Values extends FieldValues>({
  label,
  units,
  ...fieldProps
}: DurationFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { value, onChange, ref, error, missingWarning } = useFormField<Values, DurationValues>(
    fieldProps,
  );
  const messages = { error, warning: isBlank(value.count) ? missingWarning : undefined };

  return (
    <Field label={label} {...messages}>
      <View style={styles.row}>
        <View style={[styles.count, isLargeText && styles.fullWidth]}>
          <Input
            ref={ref}
            label={label}
            value={value.count}
            onChangeText={count => onChange({ ...value, count })}
            inputMode="numeric"
            returnKeyType="done"
            {...messages}
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            label={t('form.unit.label')}
            choices={units.map(unit => ({ value: unit, label: t(`form.unit.${unit}`) }))}
            value={value.unit}
            onChange={unit => onChange({ ...value, unit })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  count: { flexGrow: 1, flexBasis: 80 },
  fullWidth: { flexBasis: '100%' },
  units: { flexGrow: 2, flexBasis: 196 },
});
