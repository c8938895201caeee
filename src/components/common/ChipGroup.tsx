import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ChoiceControlProps } from '../../types/choice';
import { Chip } from './Chip';

/** One line of chips. They fill the width, and scroll to the screen's edges when they exceed it. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {choices.map(choice => (
          <Chip
            key={choice.label}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -Spacing.lg },
  content: { flexGrow: 1, gap: Spacing.sm, paddingHorizontal: Spacing.lg },
  chip: { flexGrow: 1 },
});
