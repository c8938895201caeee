import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { ScreenHeader } from '../../common';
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
        <ScreenHeader title={title} variant="close" onLeave={onClose} />
        {isVisible && <CameraContent onUsePhoto={onUsePhoto} />}
      </DarkScreen>
    </Modal>
  );
}
