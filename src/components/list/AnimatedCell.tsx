import { useRecyclingState } from '@shopify/flash-list';
import { createContext, type ReactNode, useContext } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { getRowKey, type ListRow } from '../../domain/list/listRows';

// Reanimated skips the transition when the system's Reduce Motion setting is on.
const ROW_TRANSITION = LinearTransition.duration(260);

/** FlashList passes a cell only its index, so the list provides its rows here. */
export const ListRowsContext = createContext<ListRow[]>([]);

/**
 * A FlashList cell that slides to its new position when the rows change. Scrolling also moves
 * cells, by recycling them for other rows, and that must not be animated.
 */
export function AnimatedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const rows = useContext(ListRowsContext);
  const row = rows[index];
  const [rowsWhenRecycled] = useRecyclingState(rows, [row && getRowKey(row)]);
  return (
    <Animated.View layout={rows === rowsWhenRecycled ? undefined : ROW_TRANSITION} {...viewProps} />
  );
}
