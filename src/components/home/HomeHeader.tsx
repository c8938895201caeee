import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasItems } from '../../store/list/listSelectors';
import { OfflineBanner } from '../list/OfflineBanner';
import { FilterChips } from './FilterChips';
import { HomeTitle } from './HomeTitle';
import { SearchField } from './SearchField';
import { SortButton } from './SortButton';

interface HomeHeaderProps {
  entryField: ReactNode;
  /** Reveals `entryField` during a search, because a hidden input cannot take focus. */
  shouldFocusEntry: boolean;
}

/** While the user types a search, the part above it is hidden so the results clear the keyboard. */
export function HomeHeader({ entryField, shouldFocusEntry }: HomeHeaderProps): ReactNode {
  const hasItems = useAppSelector(selectHasItems);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isCollapsed = hasItems && isSearchFocused && isKeyboardVisible && !shouldFocusEntry;

  return (
    <>
      <View style={[styles.entry, isCollapsed && styles.hidden]}>
        <HomeTitle />
        <OfflineBanner />
        {entryField}
      </View>
      {hasItems && (
        <View style={styles.controls}>
          <View style={styles.searchLine}>
            <SearchField isFocused={isSearchFocused} onFocusChange={setIsSearchFocused} />
            <SortButton />
          </View>
          <FilterChips />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: Spacing.md, paddingBottom: Spacing.md },
  hidden: { display: 'none' },
  controls: { gap: Spacing.sm, paddingBottom: Spacing.xs },
  searchLine: { flexDirection: 'row', gap: Spacing.sm },
});
