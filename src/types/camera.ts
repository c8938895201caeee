import type { ComponentType, Ref } from 'react';

export type CameraStatus =
  { access: 'granted'; hasTorch: boolean } | { access: 'denied' | 'noCamera' };

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onQrCode: (text: string) => void;
  onError: () => void;
}

/** The phone's back camera. */
export interface Camera {
  getStatus(): Promise<CameraStatus>;
  /** Shows the system's permission dialog when the system still allows that. */
  requestAccess(): Promise<CameraStatus>;
  /** The live picture, which fills its parent. It must be mounted only with access granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
