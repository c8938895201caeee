import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '../../../constants/theme';
import { AppText, IconButton } from '../../common';
import { DarkScreen } from '../DarkScreen';
import { CameraContent, type CameraContentProps } from './CameraContent';

interface CameraModalProps extends CameraContentProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The full-screen receipt camera. It is a modal, so that the form under it keeps its state. */
export function CameraModal({ isVisible, onUsePhoto, onClose }: CameraModalProps): ReactNode {
  const { t } = useTranslation();
  const title = t('receipt.camera.title');
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <DarkScreen>
        <View style={styles.header}>
          <IconButton icon="close" label={t('receipt.camera.close')} onPress={onClose} />
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
        {isVisible && <CameraContent onUsePhoto={onUsePhoto} />}
      </DarkScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: Sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.xs + 2,
  },
  title: { flex: 1 },
});
