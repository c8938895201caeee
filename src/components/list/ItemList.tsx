import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '../../constants/theme';
import { getRowKey, isSectionHeader, type ListRow } from '../../domain/list/listRows';
import { AnimatedCell, ListRowsContext } from './AnimatedCell';
import { ItemRow } from './ItemRow';
import { ListPlaceholder } from './ListPlaceholder';
import { SectionHeaderRow } from './SectionHeaderRow';
import { useRowActions } from './useRowActions';

// With FlashList's default, the viewport would follow a row that Done moves down the list.
const SCROLL_ANCHORING = { disabled: true };

interface ItemListProps {
  rows: ListRow[];
  /** Scrolls with the rows, so that they can fill a small screen. */
  header: ReactElement;
  /** Shown when the list has loaded and `rows` is empty. */
  emptyContent: ReactNode;
  ref?: Ref<FlashListRef<ListRow>>;
}

function getRowType(row: ListRow): string {
  return isSectionHeader(row) ? 'sectionHeader' : row.item.type;
}

export function ItemList({ rows, header, emptyContent, ref }: ItemListProps): ReactNode {
  const actions = useRowActions();
  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item: row }) => (
      <View style={styles.row}>
        {isSectionHeader(row) ? (
          <SectionHeaderRow {...row} />
        ) : (
          <ItemRow summary={row} actions={actions} />
        )}
      </View>
    ),
    [actions],
  );

  return (
    <ListRowsContext value={rows}>
      <FlashList
        ref={ref}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListPlaceholder>{emptyContent}</ListPlaceholder>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
    </ListRowsContext>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Sizes.addButton + Spacing.xl,
  },
  row: { paddingBottom: Spacing.sm },
});
