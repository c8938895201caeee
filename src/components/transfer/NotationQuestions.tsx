import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { DATE_ORDERS, parseDate } from '../../domain/transfer/csv/dateCells';
import { DECIMAL_SEPARATORS, resolveAmount } from '../../domain/transfer/csv/priceCells';
import type { Notation } from '../../domain/transfer/parsedFile';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import type { ChoiceControlProps } from '../../types/choice';
import { Banner, ChipGroup } from '../common';

interface NotationQuestionsProps {
  plan: ImportPlan;
  onChange: (notation: Notation) => void;
}

function Question<Value>(control: ChoiceControlProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone={control.value === null ? 'orange' : 'neutral'}
      icon="help-circle-outline"
      title={control.label}
      message={t('transfer.preview.questionScope')}
    >
      <View style={styles.choices}>
        <ChipGroup {...control} />
      </View>
    </Banner>
  );
}

/** Asks how to read a date or an amount that has two meanings. */
export function NotationQuestions({ plan, onChange }: NotationQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { notation, ambiguousDate, ambiguousAmount } = plan;
  return (
    <>
      {ambiguousDate !== undefined && (
        <Question
          label={t('transfer.preview.dateQuestion', { value: ambiguousDate })}
          choices={DATE_ORDERS.flatMap(value => {
            const date = parseDate(ambiguousDate, value);
            return date ? { value, label: formatDate(date, 'dayMonth', language) } : [];
          })}
          value={notation.dateOrder ?? null}
          onChange={dateOrder => onChange({ ...notation, dateOrder })}
        />
      )}
      {ambiguousAmount !== undefined && (
        <Question
          label={t('transfer.preview.amountQuestion', { value: ambiguousAmount })}
          choices={DECIMAL_SEPARATORS.map(value => {
            const amount = resolveAmount(ambiguousAmount, value);
            return { value, label: amount.toLocaleString(language, { useGrouping: false }) };
          })}
          value={notation.decimalSeparator ?? null}
          onChange={decimalSeparator => onChange({ ...notation, decimalSeparator })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: Spacing.xs, marginBottom: -Spacing.xs },
});
