import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { type Colors, Radius, Shadows, Sizes, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import type { LabelledAction } from '../../types/labelledAction';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToastHostProps {
  /** Narrows the toast so that it does not cover the add button. */
  hasAddButton: boolean;
}

/** Displays the toasts of `showToast`, above the tab bar, a screen's footer and the keyboard. */
export function ToastHost({ hasAddButton }: ToastHostProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  function renderToast(toast: ToastConfigParams<{ actions?: LabelledAction[] }>): ReactNode {
    // The library keeps a hidden toast mounted, where screen readers would still reach it.
    if (!toast.isVisible) {
      return null;
    }
    return (
      <View style={[styles.toast, hasAddButton && styles.besideAddButton]}>
        <View style={styles.message}>
          {toast.type === 'error' && <Icon name="alert-circle-outline" color="toastError" />}
          <AppText role="status" variant="small" color="onToast" style={styles.messageText}>
            {toast.text1}
          </AppText>
        </View>
        <View style={styles.actions}>
          {toast.props.actions?.map(action => (
            <Touchable
              key={action.label}
              onPress={() => {
                toast.hide();
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="smallStrong" color="toastAction">
                {action.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    );
  }

  // The library's own `avoidKeyboard` does nothing on Android and covers the footer on iOS.
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        avoidKeyboard={false}
        position="bottom"
        bottomOffset={insets.bottom + Sizes.tabBar + Spacing.lg + 2}
        config={{ success: renderToast, error: renderToast }}
      />
    </KeyboardStickyView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      minHeight: Sizes.control,
      alignSelf: 'stretch',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      marginHorizontal: Spacing.lg,
      paddingHorizontal: Spacing.sm,
      paddingVertical: Spacing.xs,
      borderRadius: Radius.button,
      backgroundColor: colors.toast,
      boxShadow: Shadows.floating,
    },
    besideAddButton: { marginRight: Spacing.lg + Sizes.addButton + Spacing.md },
    message: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.sm,
      padding: Spacing.sm,
    },
    messageText: { flexShrink: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginLeft: 'auto' },
    action: {
      minHeight: Sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: Spacing.sm,
    },
  });
