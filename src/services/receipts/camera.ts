import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { Camera, CameraStatus } from '../../types/camera';
import { Viewfinder } from './Viewfinder';

async function getStatus(): Promise<CameraStatus> {
  const device = await getDefaultCameraDevice('back');
  if (!device) {
    return { access: 'noCamera' };
  }
  return VisionCamera.cameraPermissionStatus === 'authorized'
    ? { access: 'granted', hasTorch: device.hasTorch }
    : { access: 'denied' };
}

async function requestAccess(): Promise<CameraStatus> {
  const status = await getStatus();
  if (status.access !== 'denied') {
    return status;
  }
  await VisionCamera.requestCameraPermission();
  return getStatus();
}

export const camera: Camera = { getStatus, requestAccess, Viewfinder };
