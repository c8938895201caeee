import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '../../constants/theme';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** Keeps the message under the focused field visible too. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScrollScreenProps {
  header?: ReactNode;
  /** The buttons of a `ScreenFooter` that stays above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen whose children scroll in a padded column, clear of the insets and the keyboard. */
export function ScrollScreen({
  header,
  footer,
  scrollViewRef,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        // Lets a hardware keyboard scroll content that has no control.
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: contentInset + Spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: Spacing.xs },
});
