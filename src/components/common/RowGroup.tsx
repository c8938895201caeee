import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { Card } from './Card';

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { paddingVertical: 0, paddingHorizontal: Spacing.md + 2 },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
  });
