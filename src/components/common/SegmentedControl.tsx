import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, Radius, Shadows, Sizes, Spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import type { ChoiceControlProps } from '../../types/choice';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: Spacing.xs,
      borderRadius: Radius.button,
      backgroundColor: colors.muted,
    },
    segment: {
      flexGrow: 1,
      minHeight: Sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: Spacing.xs,
      borderRadius: Radius.button - Spacing.xs,
    },
    equalWidth: { flexBasis: 0 },
    selected: { backgroundColor: colors.raised, boxShadow: Shadows.raised },
  });
