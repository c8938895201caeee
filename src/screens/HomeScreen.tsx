import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Screen } from '../components/common';
import { EntryField } from '../components/home/EntryField';
import { FirstRun } from '../components/home/FirstRun';
import { HomeHeader } from '../components/home/HomeHeader';
import { NoResults } from '../components/home/NoResults';
import { AddButton } from '../components/list/AddButton';
import { ItemList } from '../components/list/ItemList';
import type { ListRow } from '../domain/list/listRows';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { entryTextChanged } from '../store/entry/entrySlice';
import { selectHasItems, selectListRows } from '../store/list/listSelectors';
import type { TabParamList } from '../types/navigation';

type HomeScreenProps = BottomTabScreenProps<TabParamList, 'Home'>;

export function HomeScreen({ navigation, route }: HomeScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectListRows);
  const hasItems = useAppSelector(selectHasItems);
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const entryInputRef = useRef<TextInput>(null);
  const shouldFocusEntry = route.params?.shouldFocusEntry ?? false;
  const scrollToTop = useCallback(() => listRef.current?.scrollToTop(), []);
  useScrollToTop(listRef);

  useEffect(() => {
    if (shouldFocusEntry) {
      scrollToTop();
      // Android's back button hides the keyboard but keeps the focus, and focus() then does nothing.
      entryInputRef.current?.blur();
      entryInputRef.current?.focus();
      navigation.setParams({ shouldFocusEntry: undefined });
    }
  }, [navigation, scrollToTop, shouldFocusEntry]);

  function insertExample(text: string): void {
    dispatch(entryTextChanged(text));
    entryInputRef.current?.focus();
  }

  return (
    <Screen>
      <ItemList
        ref={listRef}
        rows={rows}
        header={
          <HomeHeader
            entryField={<EntryField inputRef={entryInputRef} scrollIntoView={scrollToTop} />}
            shouldFocusEntry={shouldFocusEntry}
          />
        }
        emptyContent={hasItems ? <NoResults /> : <FirstRun onExamplePress={insertExample} />}
      />
      <AddButton />
    </Screen>
  );
}
