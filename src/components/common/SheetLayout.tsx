import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { useSheetMotion } from './useSheetMotion';

export interface SheetLayoutProps {
  title: string;
  onClose: () => void;
  /** Set by `Sheet`, whose modal is already the dialog for screen readers. */
  isInModal?: boolean;
  children: ReactNode;
}

/** A bottom sheet with its backdrop. Sheet routes render it directly; other code uses `Sheet`. */
export function SheetLayout({ title, onClose, isInModal, children }: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { panelStyle, dragGesture } = useSheetMotion(onClose);
  const dialogProps = { role: 'dialog', 'aria-modal': true, 'aria-label': title } as const;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={styles.backdrop}
      {...(isInModal ? {} : dialogProps)}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={[styles.closeArea, { minHeight: insets.top + Sizes.touchTarget }]}
      />
      <Animated.View style={[styles.panel, panelStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="cardTitle" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
    closeArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: Radius.sheet,
      borderTopRightRadius: Radius.sheet,
      backgroundColor: colors.surface,
    },
    header: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm + 2 },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      borderRadius: Radius.round,
      backgroundColor: colors.switchTrack,
    },
    content: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: 2 },
  });
