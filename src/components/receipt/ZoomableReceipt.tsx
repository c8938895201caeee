import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { ReceiptImage } from './ReceiptImage';

/** A double tap zooms to this scale. */
const MAX_SCALE = 4;
const CAMERA_ASPECT_RATIO = 3 / 4;

interface ZoomableReceiptProps {
  uri: string;
}

/** Fits the photo into the available space, with pinch, pan and double-tap zoom. */
export function ZoomableReceipt({ uri }: ZoomableReceiptProps): ReactNode {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(CAMERA_ASPECT_RATIO);

  return (
    <View onLayout={event => setFrameSize(event.nativeEvent.layout)} style={styles.frame}>
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <ReceiptImage
          uri={uri}
          contentFit="contain"
          // A bitmap that is scaled down to the view's size would blur when zoomed.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={fitContainer(aspectRatio, frameSize)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
