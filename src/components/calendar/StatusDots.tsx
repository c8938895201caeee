import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IndicatorColors, Radius } from '../../constants/theme';
import type { CalendarEntry } from '../../domain/calendar/buildMonthEntries';
import { useTheme } from '../../hooks/useTheme';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;

interface StatusDotsProps {
  entries: CalendarEntry[];
  isSelected: boolean;
}

/** A dot for each of the first entries of a day. A projected repeat is a ring. */
export function StatusDots({ entries, isSelected }: StatusDotsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {entries.slice(0, MAX_DOT_COUNT).map(({ item, color, isProjected }) => {
        const borderColor = isSelected ? colors.onPrimary : IndicatorColors[color];
        const backgroundColor = isProjected ? undefined : borderColor;
        return <View key={item.id} style={[styles.dot, { borderColor, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, borderWidth: 1, borderRadius: Radius.round },
});
