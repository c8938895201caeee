import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ReceiptImageProps extends ImageProps {
  uri: string;
}

/** Shows a local file without the disk cache, whose copy would outlive a delete or a sign-out. */
export function ReceiptImage({ uri, ...imageProps }: ReceiptImageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('receipt.photo')}
      source={{ uri }}
      cachePolicy="none"
      {...imageProps}
    />
  );
}
