import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ChoiceControlProps } from '../../types/choice';
import { Chip } from './Chip';

/** Chips that fill the width, and wrap when they exceed it. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          isCompact
          onPress={() => onChange(choice.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

// The gaps are part of the touch targets, so that six chips fit a width of 320 points.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -Spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: Spacing.xs },
});
