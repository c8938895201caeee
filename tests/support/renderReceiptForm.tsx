import { act } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import type { ViewfinderProps } from '../../src/types/camera';
import type { TestStoreOptions } from './createTestStore';
import { renderScreen } from './renderScreen';
import { pressButton } from './userActions';

/** Renders the warranty form with a camera whose photos are temporary files of `services.photos`. */
export async function renderReceiptForm(options: TestStoreOptions & { params?: object } = {}) {
  const context = await renderScreen('WarrantyForm', options);
  const { camera, photos } = context.services;
  const recordProps = jest.fn();
  const getViewfinderProps = (): ViewfinderProps => recordProps.mock.lastCall[0];

  camera.Viewfinder = function Viewfinder(props: ViewfinderProps) {
    recordProps(props);
    useImperativeHandle(props.ref, () => ({ takePhoto: () => photos.createTemporaryFile() }));
    return null;
  };

  return {
    ...context,
    getViewfinderProps,
    showQrCode: (text: string) => act(async () => getViewfinderProps().onQrCode(text)),
  };
}

/** Takes a photo with the open camera and accepts it. */
export async function capturePhoto() {
  await pressButton('Take photo');
  await pressButton('Use photo');
}
