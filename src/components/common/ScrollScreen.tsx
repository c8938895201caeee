import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colors, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { Screen } from './Screen';

/** Keeps the message under the focused field visible too. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScrollScreenProps {
  header?: ReactNode;
  /** A row of buttons that stays above the keyboard. Give the main one `flexGrow: 1`. */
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
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: contentInset + Spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerButtons}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrollView: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: Spacing.md,
      paddingHorizontal: Spacing.lg,
      paddingTop: Spacing.xs,
    },
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    footerButtons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: Spacing.md,
      paddingHorizontal: Spacing.lg,
      paddingVertical: Spacing.md,
    },
  });
