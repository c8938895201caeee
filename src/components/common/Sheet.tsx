import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';

interface SheetProps extends SheetLayoutProps {
  isVisible: boolean;
}

/**
 * A bottom sheet in a native modal. iOS cannot present another modal or a system picker while this
 * one is closing, so a sheet that follows it must be a sheet route.
 */
export function Sheet({ isVisible, ...layoutProps }: SheetProps): ReactNode {
  return (
    <Modal
      aria-label={layoutProps.title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={layoutProps.onClose}
    >
      <GestureHandlerRootView>
        <SheetLayout {...layoutProps} isInModal />
      </GestureHandlerRootView>
    </Modal>
  );
}
